import { selectLevelProgress } from '../../src/store/profile/selectors';
import { completeQuest, undoQuest } from '../../src/store/quests/thunks';
import {
  completeNextQuest,
  getDisplayedStreak,
  getProfile,
  getVisibleQuests,
  launchWithProfile,
  launchWithStreak,
  openOnDay,
} from '../support/quests';
import { createQuestRecord, TODAY, YESTERDAY } from '../support/records';
import { getRecords } from '../support/storage';
import { launchStore, restartStore } from '../support/store';

describe('a completion', () => {
  test.each([
    [1, 12],
    [5, 20],
    [10, 30],
  ])('of a %i-minute quest awards %i XP', async (minutes, expectedXp) => {
    const app = await launchWithProfile({}, { dailyQuests: [createQuestRecord({ minutes })] });
    completeNextQuest(app);
    expect(getProfile(app).totalXp).toBe(expectedXp);
  });

  test('counts once on a double tap', async () => {
    const app = await launchStore();
    const questId = completeNextQuest(app);
    const expected = getRecords(app);
    app.store.dispatch(completeQuest(questId, ''));
    expect(getRecords(app)).toEqual(expected);
  });

  test('stores a trimmed note of 500 emoji', async () => {
    const app = await launchStore();
    completeNextQuest(app, ` ${'🌱'.repeat(500)}\n`);
    expect(getVisibleQuests(app)[0]).toMatchObject({ status: 'done', note: '🌱'.repeat(500) });
  });

  test('is refused with a note of 501 emoji', async () => {
    const app = await launchStore();
    const [quest] = getVisibleQuests(app);
    expect(app.store.dispatch(completeQuest(quest.id, '🌱'.repeat(501)))).toBe('noteTooLong');
    expect(getVisibleQuests(app)[0]).toEqual(quest);
  });

  test('works when the stored date of the set is invalid', async () => {
    const app = await launchWithProfile(
      { questSetDate: 'today', lastSeenDate: TODAY },
      { dailyQuests: [createQuestRecord()] },
    );
    completeNextQuest(app);
    expect(getVisibleQuests(app)[0].status).toBe('done');
  });
});

test.each([
  [0, 1, 0],
  [99, 1, 99],
  [100, 2, 0],
  [299, 2, 199],
  [300, 3, 0],
])('%i XP is level %i with %i XP into it', async (totalXp, level, xpIntoLevel) => {
  const { store } = await launchWithProfile({ totalXp });
  expect(selectLevelProgress(store.getState())).toMatchObject({ level, xpIntoLevel });
});

describe('the streak', () => {
  test('is displayed while the last active date is yesterday', async () => {
    expect(getDisplayedStreak(await launchWithStreak(5))).toBe(5);
  });

  test('grows once a day', async () => {
    const app = await launchWithStreak(3);
    completeNextQuest(app);
    completeNextQuest(app);
    expect(getProfile(app)).toMatchObject({ currentStreak: 4, bestStreak: 4 });
  });

  test('is displayed as 0 after a missed day', async () => {
    expect(getDisplayedStreak(await launchWithStreak(5, { lastActiveDate: '2026-10-12' }))).toBe(0);
  });

  test('restarts at 1 after a missed day and keeps its best', async () => {
    const app = await launchWithStreak(5, { lastActiveDate: '2026-10-12' });
    completeNextQuest(app);
    expect(getProfile(app)).toMatchObject({ currentStreak: 1, bestStreak: 5 });
  });
});

describe('undo', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithStreak(3, { totalXp: 95 });
  });

  test('restores XP and streaks, five times over and across restarts', async () => {
    for (let round = 0; round < 5; round += 1) {
      const questId = completeNextQuest(app);
      app = await restartStore(app);
      app.store.dispatch(undoQuest(questId));
    }
    expect(getProfile(app)).toMatchObject({
      totalXp: 95,
      currentStreak: 3,
      bestStreak: 3,
      lastActiveDate: YESTERDAY,
    });
  });

  test('keeps the streak while another quest of the day is done', () => {
    const firstId = completeNextQuest(app);
    completeNextQuest(app);
    app.store.dispatch(undoQuest(firstId));
    expect(getProfile(app)).toMatchObject({ currentStreak: 4, lastActiveDate: TODAY });
  });

  test('restores the streak whichever quest is undone last', () => {
    const questIds = [completeNextQuest(app), completeNextQuest(app)];
    questIds.forEach(questId => app.store.dispatch(undoQuest(questId)));
    expect(getProfile(app)).toMatchObject({ currentStreak: 3, bestStreak: 3 });
  });

  test('takes XP back once on a double tap', () => {
    const questId = completeNextQuest(app);
    app.store.dispatch(undoQuest(questId));
    app.store.dispatch(undoQuest(questId));
    expect(getProfile(app).totalXp).toBe(95);
  });

  test('keeps the note', () => {
    app.store.dispatch(undoQuest(completeNextQuest(app, 'Felt good')));
    expect(getVisibleQuests(app)[0]).toMatchObject({ status: 'pending', note: 'Felt good' });
  });

  test('keeps articles and achievements', () => {
    const questId = completeNextQuest(app);
    const { articleStates, achievementsEarned } = getRecords(app);
    app.store.dispatch(undoQuest(questId));
    expect([articleStates, achievementsEarned]).not.toContainEqual([]);
    expect(getRecords(app)).toMatchObject({ articleStates, achievementsEarned });
  });

  test('does not let a repeated completion announce its rewards again', () => {
    app.store.dispatch(undoQuest(completeNextQuest(app)));
    completeNextQuest(app);
    expect(app.store.getState().feedback.toast.details).toEqual([]);
  });

  test('is refused on the next day', () => {
    const questId = completeNextQuest(app);
    openOnDay(app, 1);
    const expected = getRecords(app);
    app.store.dispatch(undoQuest(questId));
    expect(getRecords(app)).toEqual(expected);
  });
});
