import { expect, getVisible, openWithRecords, tapTestId, test } from './support/fixtures';
import { getAudioPosition, serveRecording } from './support/recordings';

/** The preview fetches the fonts and screens that a phone has bundled, so they must load first. */
async function disconnectNetwork(page) {
  await page.locator('body[data-screens-prefetched]').waitFor({ timeout: 60_000 });
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  // Chromium fetches the page's icon again for its media controls when audio starts.
  await page.route('**/favicon*', route => route.fulfill({ path: 'dev/favicon.png' }));
  await page.context().setOffline(true);
}

test('offline, Panic help starts the circle and its captions', async ({ page }) => {
  await openWithRecords(page);
  await disconnectNetwork(page);
  await tapTestId(page, 'panic-help');

  await expect(getVisible(page, 'breath-phase')).toHaveText('Inhale');
  await expect(getVisible(page, 'breath-phase')).toHaveText('Exhale');
  await expect(getVisible(page, 'caption')).toContainText(/out/i);
});

test('offline, Panic help plays its recording', async ({ page }) => {
  await openWithRecords(page);
  await serveRecording(page, 'panic_breathing.m4a', 240);
  await disconnectNetwork(page);
  await tapTestId(page, 'panic-help');

  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1);
});

test('the launcher link opens Panic help above Onboarding on a fresh install', async ({ page }) => {
  await page.goto('/?screen=panic');
  await expect(getVisible(page, 'breath-phase')).toBeVisible();
  await tapTestId(page, 'back');

  await expect(getVisible(page, 'onboarding-next')).toBeVisible();
});

test('the crisis line is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?screen=panic');

  await expect(page.getByText(/^Chest pain/)).toBeInViewport({ ratio: 1 });
});
