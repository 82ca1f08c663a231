import {
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';
import { getAudioPosition, serveRecording } from './support/recordings';

async function openFourSevenEight(page, query = '') {
  await openWithRecords(page, {}, query);
  await tapTestId(page, 'tab-techniques');
  await tapTestId(page, 'technique-four-seven-eight');
  await getVisible(page, 'play-pause').waitFor();
}

async function playWithPausedClock(page) {
  await openFourSevenEight(page);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await tapTestId(page, 'play-pause');
}

async function playRecording(page, query = '') {
  await openFourSevenEight(page, query);
  await serveRecording(page, 'four_seven_eight.m4a', 180);
  await tapTestId(page, 'play-pause');
}

async function measureOrbWidthAfter(page, durationMs) {
  await page.clock.runFor(durationMs);
  return (await getVisible(page, 'breath-orb').boundingBox()).width;
}

test('4-7-8 cycles through inhale 4 s, hold 7 s and exhale 8 s', async ({ page }) => {
  await playWithPausedClock(page);

  for (const [label, seconds] of [
    ['Inhale', 4],
    ['Hold', 7],
    ['Exhale', 8],
    ['Inhale', 4],
  ]) {
    await expect(getVisible(page, 'breath-phase')).toHaveText(label);
    await expect(getVisible(page, 'breath-count')).toHaveText(String(seconds));
    await page.clock.fastForward(seconds * 1000);
  }
});

test('the orb grows on the inhale, keeps its size on the hold and shrinks on the exhale', async ({
  page,
}) => {
  await playWithPausedClock(page);
  const earlyInhaleWidth = await measureOrbWidthAfter(page, 1200);
  const lateInhaleWidth = await measureOrbWidthAfter(page, 600);
  const earlyHoldWidth = await measureOrbWidthAfter(page, 3200);
  const lateHoldWidth = await measureOrbWidthAfter(page, 5000);
  const exhaleWidth = await measureOrbWidthAfter(page, 4000);

  expect(lateInhaleWidth).toBeGreaterThan(earlyInhaleWidth);
  expect(earlyHoldWidth).toBeGreaterThan(lateInhaleWidth);
  expect(lateHoldWidth).toBeCloseTo(earlyHoldWidth);
  expect(exhaleWidth).toBeLessThan(lateHoldWidth);
});

test('with reduced motion the labels change and the orb stays still', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await playWithPausedClock(page);
  const inhaleWidth = await measureOrbWidthAfter(page, 1000);
  const holdWidth = await measureOrbWidthAfter(page, 4000);

  await expect(getVisible(page, 'breath-phase')).toHaveText('Hold');
  expect(holdWidth).toBe(inhaleWidth);
});

test('timed captions that reach their end give XP and close the Player', async ({ page }) => {
  await playWithPausedClock(page);
  await page.clock.fastForward('03:00');
  await page.clock.resume();

  await expect(getVisible(page, 'technique-four-seven-eight')).toBeVisible();
  await expect.poll(() => readStoredData(page, 'profile')).toMatchObject({ totalXp: 5 });
});

test('a recording plays and drives the circle', async ({ page }) => {
  await playRecording(page);

  await expect(getVisible(page, 'breath-phase')).toHaveText('Hold');
  expect(await getAudioPosition(page)).toBeGreaterThan(3);
});

test('rewinding a paused recording moves the audio and the time together', async ({ page }) => {
  await playRecording(page);
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1);
  await tapTestId(page, 'play-pause');
  await tapTestId(page, 'seek-back');

  await expect(getVisible(page, 'elapsed-time')).toHaveText('0:00');
  expect(await getAudioPosition(page)).toBe(0);
});

test('a corrupt recording falls back to timed captions', async ({ page }) => {
  await playRecording(page, '?audio=broken');

  await expect(page.getByText('The voice couldn’t play')).toBeVisible();
  await expect(getVisible(page, 'caption')).toContainText('Hold softly');
});
