import {
  expect,
  finishOnboarding,
  getVisible,
  openWithRecords,
  tapTestId,
  test,
} from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

test('on a desktop a sheet opens inside the centred phone frame', async ({ page }) => {
  const expectedFrame = { x: 525, y: 28, width: 390, height: 844 };
  await openWithRecords(page);

  await tapTestId(page, 'swap');

  expect(await page.locator('body').boundingBox()).toEqual(expectedFrame);
  await expect.poll(() => page.getByRole('dialog').boundingBox()).toEqual(expectedFrame);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test('on a desktop the double-tap blocker lies under the pointer', async ({ page }) => {
  await page.goto('/');

  // Playwright waits for the blocker to go. With a misplaced one, its clicks would be filtered.
  await finishOnboarding(page);

  await expect(getVisible(page, 'quest-card')).toHaveCount(4);
});
