import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { advanceTime, pressButton, pressTestId, renderApp, restartApp } from '../support/app';
import { createProfileRecord, createQuestRecord, YESTERDAY } from '../support/records';

function renderWithQuest({ minutes = 5, ...profileFields } = {}) {
  return renderApp({
    records: {
      profile: createProfileRecord(profileFields),
      dailyQuests: [createQuestRecord({ minutes })],
    },
  });
}

async function completeFirstQuest() {
  await pressTestId('quest-card');
  await pressTestId('mark-done');
}

describe('completing a 5-minute quest', () => {
  let app;
  beforeEach(async () => {
    app = await renderWithQuest();
    await completeFirstQuest();
  });

  test('shows a +20 XP toast', () => {
    expect(screen.getByTestId('toast')).toHaveTextContent(/\+20 XP/);
  });

  test('announces the reward to a screen reader', async () => {
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringContaining('+20 XP'),
      { queue: true },
    );
  });

  test('triggers the success haptic', () => {
    expect(app.services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  test('starts a streak of 1', () => {
    expect(screen.getByTestId('streak')).toHaveTextContent('1 day');
  });

  test('shows the quest as done', () => {
    expect(screen.getByTestId('quest-card')).toHaveTextContent(/Done/);
  });

  test('marks today in the week strip', () => {
    expect(screen.getByLabelText('Active days this week: Wednesday')).toBeOnTheScreen();
  });

  test('shows the all-done state when no quest is pending', () => {
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  test('keeps the XP after a restart', async () => {
    await restartApp(app);
    expect(screen.getByTestId('level-xp')).toHaveTextContent('20 / 100 XP to level 2');
  });
});

test('a streak of 3 that was active yesterday becomes 4', async () => {
  const { store } = await renderWithQuest({
    currentStreak: 3,
    bestStreak: 3,
    lastActiveDate: YESTERDAY,
  });
  await completeFirstQuest();

  expect(screen.getByTestId('streak')).toHaveTextContent('4 days');
  expect(store.getState().profile.bestStreak).toBe(4);
});

test('a streak of 5 that was last active two days ago restarts at 1', async () => {
  const { store } = await renderWithQuest({
    currentStreak: 5,
    bestStreak: 5,
    lastActiveDate: '2026-10-12',
  });
  expect(screen.getByTestId('streak')).toHaveTextContent('0 days');
  await completeFirstQuest();

  expect(screen.getByTestId('streak')).toHaveTextContent('1 day');
  expect(store.getState().profile.bestStreak).toBe(5);
});

test('95 XP and a 1-minute quest make level 2 with 7 XP', async () => {
  await renderWithQuest({ totalXp: 95, minutes: 1 });
  await completeFirstQuest();

  expect(screen.getByTestId('level')).toHaveTextContent('Level 2');
  expect(screen.getByTestId('level-xp')).toHaveTextContent('7 / 200 XP to level 3');
});

test('the level celebration ends without a tap', async () => {
  await renderWithQuest({ totalXp: 95 });
  await completeFirstQuest();
  expect(screen.getByTestId('level-celebration')).toHaveTextContent(/level 2.*Seedling/);

  await advanceTime(3000);
  expect(screen.queryByTestId('level-celebration')).toBeNull();
});

describe('swapping the mental quest', () => {
  let previousTitle;
  beforeEach(async () => {
    await renderApp();
    previousTitle = screen.getAllByTestId('quest-title')[1].props.children;
    await pressTestId('swap');
    await pressTestId('swap-option', 1);
  });

  test('offers another mental quest in its slot', () => {
    expect(screen.getAllByTestId('quest-title')[1]).not.toHaveTextContent(previousTitle);
    expect(screen.getAllByTestId('quest-card')[1]).toHaveTextContent(/Mental/);
  });

  test('disables Swap', () => {
    expect(screen.getByTestId('swap')).toBeDisabled();
  });
});

test('cancelling the swap sheet keeps the swap available', async () => {
  await renderApp();
  await pressTestId('swap');
  await pressButton('Cancel');

  expect(screen.getByTestId('swap')).toBeEnabled();
});

test('the day turns at midnight while the app is open', async () => {
  jest.setSystemTime(new Date('2026-10-14T23:59:50+02:00'));
  await renderWithQuest();
  await advanceTime(10_000);

  expect(screen.getByText('Thursday, 15 October')).toBeOnTheScreen();
  expect(screen.getAllByTestId('quest-card')).toHaveLength(4);
});

test('the day turns on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  await renderWithQuest();
  jest.setSystemTime(new Date('2026-10-16T08:00:00+02:00'));
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

  expect(screen.getByText('Friday, 16 October')).toBeOnTheScreen();
});
