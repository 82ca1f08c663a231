import { findLayoutProblems } from './support/findLayoutProblems';
import { completeQuest, expect, getVisible, openWithRecords, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { WALKS } from './support/screenStates';
import { disableAutoDismiss } from './support/screenStates/actions';
import { OVERFULL_RECORDS } from './support/screenStates/storedRecords';
import { collectProblems, getTestFunction } from './support/screenStates/walkStates';

const SMALL_PHONE = { width: 320, height: 568 };
const DEVICES = [
  { name: 'a small phone', viewport: SMALL_PHONE },
  { name: 'a tablet', viewport: { width: 820, height: 1180 } },
  { name: 'a small phone with text at 200%', viewport: SMALL_PHONE, fontScale: 2 },
];

for (const walk of WALKS) {
  const walkTest = getTestFunction(walk);
  for (const { name, viewport, fontScale } of DEVICES) {
    walkTest(`the layout fits ${name}: ${walk.name}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      if (fontScale) {
        await emulateFontScale(page, fontScale);
      }
      const problems = await collectProblems(page, walk, ({ overlayId }) =>
        page.evaluate(findLayoutProblems, overlayId),
      );
      expect(problems).toEqual([]);
    });
  }
}

for (const fontScale of [1, 2]) {
  test(`Panic help needs no scrolling on a small phone at font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await emulateFontScale(page, fontScale);
    await page.goto('/?screen=panic');

    for (const testId of ['breath-orb', 'caption', 'back']) {
      await expect(getVisible(page, testId)).toBeInViewport({ ratio: 0.99 });
    }
    await expect(page.getByText(/^Chest pain/)).toBeInViewport({ ratio: 1 });
  });
}

test('at 200% the level celebration fits between a long toast and Panic help', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await emulateFontScale(page, 2);
  await openWithRecords(page, OVERFULL_RECORDS);
  await disableAutoDismiss()(page);
  await completeQuest(page, 1);

  const toast = await getVisible(page, 'toast').boundingBox();
  const celebration = await getVisible(page, 'level-celebration').boundingBox();
  const panicButton = await getVisible(page, 'panic-help').boundingBox();
  expect(celebration.y).toBeGreaterThan(toast.y + toast.height);
  expect(celebration.y + celebration.height).toBeLessThan(panicButton.y);
});

test('at 200% a quest title doubles and a tab label stops at its limit', async ({ page }) => {
  await emulateFontScale(page, 2);
  await openWithRecords(page);

  await expect(getVisible(page, 'quest-title').first()).toHaveCSS('font-size', '32px');
  await expect(getVisible(page, 'tab-today').getByText('Today')).toHaveCSS('font-size', '14.4px');
});

test('the layout check reports each kind of problem', async ({ page }) => {
  await page.setContent(`
    <div style="height: 5px; overflow: hidden; margin-bottom: 20px"><div dir="auto">Cut</div></div>
    <div dir="auto" style="width: 20px; overflow-wrap: anywhere">Narrow</div>
    <div dir="auto">Below</div>
    <div dir="auto" style="margin-top: -10px">Above</div>
    <div role="button" style="height: 30px">Small</div>
    <div role="button" style="height: 44px; pointer-events: none">Inert</div>
    <div style="height: 50px; overflow: auto"><div style="height: 200px"></div></div>`);

  expect(await page.evaluate(findLayoutProblems)).toEqual([
    '"Cut" is clipped',
    '"Narrow" breaks mid-word',
    '"Below" overlaps "Above"',
    '"Small" is under 44 dp',
    '"Inert" is unreachable',
    'a scroll area is only 50 dp high',
  ]);
});
