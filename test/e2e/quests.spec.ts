import { createProfileRecord, createQuestRecord, YESTERDAY } from '../support/records';
import {
  completeQuest,
  expect,
  finishOnboarding,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';

function openWithQuest(page, { minutes = 5, ...profileFields } = {}) {
  return openWithRecords(page, {
    profile: createProfileRecord(profileFields),
    dailyQuests: [createQuestRecord({ minutes })],
  });
}

test('a fresh install reaches four pending quests at level 1 with 0 XP', async ({ page }) => {
  await page.goto('/');
  await finishOnboarding(page);

  await expect(getVisible(page, 'quest-card')).toHaveText([
    /Physical · \d+ min\+/,
    /Mental · \d+ min\+/,
    /Emotional · \d+ min\+/,
    /Spiritual · \d+ min\+/,
  ]);
  await expect(getVisible(page, 'level')).toHaveText('Level 1');
  await expect(getVisible(page, 'level-xp')).toHaveText('0 / 100 XP to level 2');
});

test('a 5-minute quest gives 20 XP and starts a streak', async ({ page }) => {
  await openWithQuest(page);
  await completeQuest(page);

  await expect(getVisible(page, 'toast')).toContainText('+20 XP');
  await expect(getVisible(page, 'streak')).toHaveText('1 day');
  await expect(getVisible(page, 'quest-card')).toContainText('Done');
});

test('XP and streak survive a reload', async ({ page }) => {
  await openWithQuest(page);
  await completeQuest(page);
  await expect.poll(() => readStoredData(page, 'profile')).toMatchObject({ totalXp: 20 });
  await page.reload();

  await expect(getVisible(page, 'level-xp')).toHaveText('20 / 100 XP to level 2');
  await expect(getVisible(page, 'streak')).toHaveText('1 day');
});

test('a streak of 3 that was active yesterday becomes 4', async ({ page }) => {
  await openWithQuest(page, { currentStreak: 3, bestStreak: 3, lastActiveDate: YESTERDAY });
  await completeQuest(page);

  await expect(getVisible(page, 'streak')).toHaveText('4 days');
  await expect.poll(() => readStoredData(page, 'profile')).toMatchObject({ bestStreak: 4 });
});

test('a missed day restarts the streak and keeps the best', async ({ page }) => {
  await openWithQuest(page, { currentStreak: 5, bestStreak: 5, lastActiveDate: '2026-10-12' });
  await completeQuest(page);

  await expect(getVisible(page, 'streak')).toHaveText('1 day');
  await expect
    .poll(() => readStoredData(page, 'profile'))
    .toMatchObject({ currentStreak: 1, bestStreak: 5 });
});

test('95 XP and a 1-minute quest make level 2 with 7 XP', async ({ page }) => {
  await openWithQuest(page, { totalXp: 95, minutes: 1 });
  await completeQuest(page);

  await expect(getVisible(page, 'level')).toHaveText('Level 2');
  await expect(getVisible(page, 'level-xp')).toHaveText('7 / 200 XP to level 3');
});

test('the XP bar moves to the new fraction', async ({ page }) => {
  await openWithQuest(page);
  await completeQuest(page);

  const fill = page.getByRole('progressbar', { name: 'Progress to level 2' }).locator('> div');
  await expect(fill).toHaveAttribute('style', /width: 20%/);
});

test('a swap keeps the category and can be used once', async ({ page }) => {
  await openWithRecords(page);
  const previousTitle = await getVisible(page, 'quest-title').nth(2).textContent();
  await tapTestId(page, 'swap');
  await tapTestId(page, 'swap-option', 2);

  await expect(getVisible(page, 'quest-title').nth(2)).not.toHaveText(previousTitle);
  await expect(getVisible(page, 'quest-card').nth(2)).toContainText('Emotional');
  await expect(getVisible(page, 'swap')).toBeDisabled();
});
