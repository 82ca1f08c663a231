import {
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';

async function openPomodoro(page) {
  await tapTestId(page, 'tab-techniques');
  await tapTestId(page, 'open-pomodoro');
}

test('a reload 10 minutes into a block shows 15:00', async ({ page }) => {
  await openWithRecords(page);
  await openPomodoro(page);
  await tapTestId(page, 'pomodoro-toggle');
  await expect
    .poll(() => readStoredData(page, 'pomodoroTimer'))
    .toMatchObject({ status: 'running' });

  const { startedAt } = await readStoredData(page, 'pomodoroTimer');
  await page.clock.setFixedTime(Date.parse(startedAt) + 10 * 60_000);
  await page.reload();
  await openPomodoro(page);

  await expect(getVisible(page, 'pomodoro-time')).toHaveText('15:00');
});
