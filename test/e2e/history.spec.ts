import { createDoneQuestRecords } from '../support/records';
import { expect, getVisible, openWithRecords, tapTestId, test } from './support/fixtures';

test('scrolling reaches the oldest day without keeping every day mounted', async ({ page }) => {
  await openWithRecords(page, { dailyQuests: createDoneQuestRecords(70) });
  await tapTestId(page, 'tab-progress');
  await tapTestId(page, 'open-history');
  await getVisible(page, 'history-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText('Wednesday, 5 August').count()).toBe(1);
  }).toPass({ intervals: [50] });
  await expect.poll(() => getVisible(page, 'history-day').count()).toBeLessThan(50);
});
