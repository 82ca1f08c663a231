import { createQuestRecord, createTaskRecord } from '../support/records';
import {
  completeQuest,
  expect,
  getVisible,
  openWithRecords,
  tapTestId,
  test,
} from './support/fixtures';

const TAP_INTERVAL_MS = 250;
const SETTLE_DURATION_MS = 1000;

/** Taps twice at the centre of `locator`, on a paused clock so that the interval is exact. */
async function doubleTap(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const delayMs of [TAP_INTERVAL_MS, SETTLE_DURATION_MS]) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(delayMs);
  }
  await page.clock.resume();
}

test('a double tap on a card does not act in the sheet that it opens', async ({ page }) => {
  const taskItems = Array.from({ length: 9 }, (_, index) =>
    createTaskRecord({ id: `task-${index}` }),
  );
  await openWithRecords(page, { taskItems });
  await tapTestId(page, 'tab-techniques');
  await tapTestId(page, 'open-kanban');

  await doubleTap(page, getVisible(page, 'task-card').nth(8));

  await expect(getVisible(page, 'task-title')).toBeVisible();
});

test('a double tap on Swap leaves its sheet open', async ({ page }) => {
  await openWithRecords(page);

  await doubleTap(page, getVisible(page, 'swap'));

  await expect(getVisible(page, 'swap-option')).toHaveCount(4);
});

test('a double tap on Undo does not complete the quest again', async ({ page }) => {
  await openWithRecords(page, { dailyQuests: [createQuestRecord()] });
  await completeQuest(page);
  await tapTestId(page, 'quest-card');

  await doubleTap(page, getVisible(page, 'undo'));

  await expect(getVisible(page, 'mark-done')).toBeVisible();
});
