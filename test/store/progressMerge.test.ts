import { settingsChanged } from '../../src/store/events';
import { completeOnboarding } from '../../src/store/profile/thunks';
import { selectIsSwapAvailable } from '../../src/store/quests/selectors';
import { completeQuest, saveQuestNote, swapQuest, undoQuest } from '../../src/store/quests/thunks';
import {
  completeNextQuest,
  getDisplayedStreak,
  getProfile,
  getVisibleQuests,
  launchWithProfile,
  openAtTime,
  openOnDay,
  sumRowXp,
} from '../support/quests';
import { createDoneQuestRecords, TODAY, YESTERDAY } from '../support/records';
import {
  captureKillStates,
  getRecords,
  launchWithFailedReads,
  recoverAndRestart,
} from '../support/storage';
import { flushPromises } from '../support/store';

const KEY_NAMES = [
  'profile',
  'dailyQuests',
  'techniqueSessions',
  'articleStates',
  'achievementsEarned',
  'pomodoroTimer',
  'progressJournal',
];
const FAILURE_CASES = [
  ...KEY_NAMES.map(name => [name, [name]]),
  ['profile and progressJournal', ['profile', 'progressJournal']],
  ['every progress key', KEY_NAMES],
];

// The Profile holds more than its three rows explain, so that a rebuilt one cannot pass for it.
const XP_WITHOUT_ROWS = 1000;
const STORED_FIELDS = {
  id: 'profile-1',
  pomodoroWorkMin: 40,
  totalXp: XP_WITHOUT_ROWS + 60,
  currentStreak: 9,
  bestStreak: 9,
  lastActiveDate: YESTERDAY,
};

let app;

beforeEach(async () => {
  app = await launchWithProfile(STORED_FIELDS, { dailyQuests: createDoneQuestRecords(3) });
});

async function restartWithFailedReads(names) {
  await flushPromises();
  app = await launchWithFailedReads(app.storage.values, names);
  // Onboarding is shown if neither the Profile nor a history is readable. Otherwise this is a no-op.
  app.store.dispatch(completeOnboarding({}));
}

function expectXpToMatchRows() {
  expect(getProfile(app).totalXp).toBe(XP_WITHOUT_ROWS + sumRowXp(getRecords(app)));
}

describe.each(FAILURE_CASES)('after a failed read of %s', (_label, names) => {
  /** Runs `action` while the reads fail, then lets them succeed and restarts. */
  async function runDuringFailure(action) {
    await restartWithFailedReads(names);
    const result = action();
    app = await recoverAndRestart(app);
    return result;
  }

  test('the stored records return unchanged', async () => {
    completeNextQuest(app);
    const expected = getRecords(app);
    await restartWithFailedReads(names);
    expect(getRecords(await recoverAndRestart(app))).toEqual(expected);
  });

  test('a changed setting joins the stored Profile', async () => {
    await runDuringFailure(() => app.store.dispatch(settingsChanged({ volume: 0.5 })));
    expect(getProfile(app)).toMatchObject({ ...STORED_FIELDS, volume: 0.5 });
  });

  test('a completion adds to the stored XP and streak', async () => {
    await runDuringFailure(() => completeNextQuest(app));
    expect(getProfile(app)).toMatchObject({ currentStreak: 10, lastActiveDate: TODAY });
    expectXpToMatchRows();
  });

  test('a completion leaves one set for the day', async () => {
    await runDuringFailure(() => completeNextQuest(app));
    const statuses = getVisibleQuests(app).map(quest => quest.status);
    expect(statuses).toEqual(['done', 'pending', 'pending', 'pending']);
  });

  test('a completion can be undone exactly afterwards', async () => {
    const questId = await runDuringFailure(() => completeNextQuest(app));
    app.store.dispatch(undoQuest(questId));
    expect(getProfile(app)).toMatchObject(STORED_FIELDS);
  });

  test('a stored completion and a new one are both kept and count as one day', async () => {
    completeNextQuest(app, 'Stored');
    await runDuringFailure(() => completeNextQuest(app, 'New'));
    expect(getVisibleQuests(app).flatMap(quest => quest.note ?? [])).toEqual(['Stored', 'New']);
    expect(getProfile(app).currentStreak).toBe(10);
    expectXpToMatchRows();
  });

  test('undoing a stored completion and a new one restores the streak', async () => {
    const storedId = completeNextQuest(app);
    const newId = await runDuringFailure(() => completeNextQuest(app));
    [storedId, newId].forEach(questId => app.store.dispatch(undoQuest(questId)));
    expect(getProfile(app)).toMatchObject(STORED_FIELDS);
  });

  test('completions on two days both extend the streak', async () => {
    await runDuringFailure(() => {
      completeNextQuest(app);
      openOnDay(app, 1);
      completeNextQuest(app);
    });
    expect(getDisplayedStreak(app)).toBe(11);
  });

  test('a completion that was undone leaves the stored Profile', async () => {
    await runDuringFailure(() => app.store.dispatch(undoQuest(completeNextQuest(app))));
    expect(getProfile(app)).toMatchObject(STORED_FIELDS);
  });

  test('a swap keeps its replacement and stays used', async () => {
    const replacement = await runDuringFailure(() => {
      app.store.dispatch(swapQuest(getVisibleQuests(app)[0].id));
      return getVisibleQuests(app)[0];
    });
    expect(getVisibleQuests(app).filter(quest => quest.slot === 0)).toEqual([replacement]);
    expect(selectIsSwapAvailable(app.store.getState())).toBe(false);
  });

  test('a note on a pending quest is kept', async () => {
    await runDuringFailure(() =>
      app.store.dispatch(saveQuestNote(getVisibleQuests(app)[2].id, 'Later')),
    );
    expect(getVisibleQuests(app).map(quest => quest.note)).toEqual([null, null, 'Later', null]);
  });

  test('articles and achievements keep their original times', async () => {
    completeNextQuest(app);
    const { articleStates, achievementsEarned } = getRecords(app);
    openOnDay(app, 1);
    await runDuringFailure(() => completeNextQuest(app));
    expect(getRecords(app)).toMatchObject({
      articleStates: expect.arrayContaining(articleStates),
      achievementsEarned: expect.arrayContaining(achievementsEarned),
    });
  });

  test('a streak that had ended stays ended', async () => {
    jest.setSystemTime(new Date('2026-10-20T10:00'));
    await runDuringFailure(() => completeNextQuest(app));
    expect(getProfile(app)).toMatchObject({ currentStreak: 1, bestStreak: 9 });
  });

  test('a set from a wrong clock does not return to the screen', async () => {
    openAtTime(app, '2035-06-01T10:00');
    [0, 1].forEach(dayOffset => openOnDay(app, dayOffset));
    const expected = getVisibleQuests(app);
    await restartWithFailedReads(names);
    expect(getVisibleQuests(await recoverAndRestart(app))).toEqual(expected);
  });

  test('a completion interrupted by a kill and then repeated is paid once per row', async () => {
    for (const values of await captureKillStates(app, () => completeNextQuest(app))) {
      app = await launchWithFailedReads(values, names);
      app.store.dispatch(completeOnboarding({}));
      app.store.dispatch(completeQuest(getVisibleQuests(app)[0].id, ''));
      app = await recoverAndRestart(app);
      expect(getProfile(app).currentStreak).toBe(10);
      expectXpToMatchRows();
    }
  });

  test('a completion interrupted by a kill appears whole or not at all', async () => {
    const before = getRecords(app);
    const killStates = await captureKillStates(app, () => completeNextQuest(app));
    const after = getRecords(app);
    for (const values of killStates) {
      const recoveredApp = await recoverAndRestart(await launchWithFailedReads(values, names));
      expect([before, after]).toContainEqual(getRecords(recoveredApp));
    }
  });
});

test.each(KEY_NAMES.filter(name => name !== 'dailyQuests'))(
  'undoing a stored completion while %s is unreadable restores XP and streaks',
  async name => {
    const questId = completeNextQuest(app);
    await restartWithFailedReads([name]);
    app.store.dispatch(undoQuest(questId));
    expect(getProfile(await recoverAndRestart(app))).toMatchObject(STORED_FIELDS);
  },
);

test('onboarding over an unreadable Profile changes only the settings that were chosen', async () => {
  app = await launchWithFailedReads(app.storage.values, KEY_NAMES);
  app.store.dispatch(completeOnboarding({ focus: 'mental' }));
  app = await recoverAndRestart(app);
  expect(getProfile(app)).toMatchObject({ ...STORED_FIELDS, focus: 'mental' });
});

test.each(KEY_NAMES)(
  'a fresh install keeps its first quest after a failed read of %s',
  async name => {
    app = await launchWithFailedReads([], [name]);
    app.store.dispatch(completeOnboarding({ dailyQuestCount: 3 }));
    completeNextQuest(app);
    const expected = getRecords(app);
    expect(getRecords(await recoverAndRestart(app))).toEqual(expected);
  },
);
