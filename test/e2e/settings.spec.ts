import { createDiaryRecord } from '../support/records';
import {
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';

test('denied permission reverts the reminder switch and shows a banner', async ({ page }) => {
  await openWithRecords(page, {}, '?notifications=denied');
  await tapTestId(page, 'settings');
  await tapTestId(page, 'reminder-switch');

  await expect(getVisible(page, 'banner')).toContainText('Notifications are turned off');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('the focus dropdown stores its choice', async ({ page }) => {
  await openWithRecords(page);
  await tapTestId(page, 'settings');
  await page.getByRole('combobox', { name: 'Focus' }).selectOption('Mental');

  await expect.poll(() => readStoredData(page, 'profile')).toMatchObject({ focus: 'mental' });
});

test('a reset returns to Onboarding with empty storage', async ({ page }) => {
  await openWithRecords(page, { diaryEntries: [createDiaryRecord()] });
  await tapTestId(page, 'tab-progress');
  await page.getByRole('button', { name: 'Settings' }).click();
  await tapTestId(page, 'reset');
  await tapTestId(page, 'confirm');

  await expect(getVisible(page, 'onboarding-next')).toBeVisible();
  expect(await page.evaluate(() => window.fourleaf.storage.keys())).toEqual([]);
});
