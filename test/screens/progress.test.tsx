import { screen } from '@testing-library/react-native';
import { pressButton, pressElement, pressTestId, renderApp } from '../support/app';
import {
  createDoneQuestRecords,
  createProfileRecord,
  createQuestRecord,
  createSessionRecord,
  YESTERDAY,
} from '../support/records';

async function openProgress(records = {}) {
  await renderApp({ records });
  await pressTestId('tab-progress');
}

test('the summary shows the level, total XP and both streaks', async () => {
  await openProgress({
    profile: createProfileRecord({
      totalXp: 1840,
      currentStreak: 12,
      bestStreak: 15,
      lastActiveDate: YESTERDAY,
    }),
  });

  expect(screen.getByText('260 XP to level 7')).toBeOnTheScreen();
  expect(screen.getByTestId('total-xp')).toHaveTextContent('1,840');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('12');
  expect(screen.getByTestId('best-streak')).toHaveTextContent('15');
});

test('the empty chart, calendar and history say what fills them', async () => {
  await openProgress();

  expect(screen.getByText(/today’s bar will start to grow/)).toBeOnTheScreen();
  expect(screen.getByText(/A day lights up/)).toBeOnTheScreen();
  expect(screen.getByText(/kept here with your notes/)).toBeOnTheScreen();
});

test('session XP is a fifth series in the spoken label of a bar', async () => {
  await openProgress({
    dailyQuests: createDoneQuestRecords(1),
    techniqueSessions: [createSessionRecord()],
  });

  expect(screen.getByLabelText('Yesterday: 25 XP, Physical 20, Techniques 5')).toBeOnTheScreen();
});

test.each([
  [7, 'Last 7 days: 120 XP, Physical 120'],
  [30, 'Last 30 days: 580 XP, Physical 580'],
])('the %i-day chart covers that many days', async (dayCount, expectedSummary) => {
  await openProgress({ dailyQuests: createDoneQuestRecords(40) });
  await pressElement(screen.getByRole('radio', { name: `${dayCount} days` }));

  expect(screen.getAllByTestId('chart-bar')).toHaveLength(dayCount);
  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});

test('the chart shows a quest completed after the tab was first opened', async () => {
  await openProgress({ dailyQuests: [createQuestRecord()] });
  await pressTestId('tab-today');
  await pressTestId('quest-card');
  await pressTestId('mark-done');
  await pressTestId('tab-progress');

  expect(screen.getByLabelText('Today: 20 XP, Physical 20')).toBeOnTheScreen();
});

test('each branch states its quest count', async () => {
  await openProgress({ dailyQuests: createDoneQuestRecords(3) });

  expect(screen.getByLabelText('Physical branch: 3 quests')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mental branch: 0 quests')).toBeOnTheScreen();
});

test.each([
  [1840, /Next stage: Branching out.*260 XP to go/],
  [27_600, /Fully grown/],
])('at %i XP the tree card reads %s', async (totalXp, expectedText) => {
  await openProgress({ profile: createProfileRecord({ totalXp }) });

  expect(screen.getByTestId('next-stage')).toHaveTextContent(expectedText);
});

test('the calendar steps between months', async () => {
  const dates = ['2026-09-29', '2026-10-02', '2026-10-05'];
  await openProgress({
    dailyQuests: dates.map(date => createQuestRecord({ date, status: 'done' })),
  });

  await pressButton('Previous month');
  expect(screen.getByLabelText('Active days in September 2026: 29')).toBeOnTheScreen();
  await pressButton('Next month');
  expect(screen.getByLabelText('Active days in October 2026: 2, 5')).toBeOnTheScreen();
});

test('the calendar ranges from the first active month to the current one', async () => {
  await openProgress({ dailyQuests: createDoneQuestRecords(20) });

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await pressButton('Previous month');
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('an earned achievement shows its local date', async () => {
  await openProgress({
    achievementsEarned: [{ achievementId: 'quests-1', earnedAt: '2026-10-10T22:30:00.000Z' }],
  });
  await pressButton('See all achievements');

  expect(screen.getByLabelText(/^First step, 1 quest, earned/)).toHaveTextContent(/11 Oct 2026/);
});

test('a locked achievement shows its progress', async () => {
  await openProgress({ dailyQuests: createDoneQuestRecords(3) });
  await pressButton('See all achievements');

  expect(screen.getByLabelText(/^Finding your feet, 10 quests, locked/)).toHaveTextContent(
    /3 of 10/,
  );
});
