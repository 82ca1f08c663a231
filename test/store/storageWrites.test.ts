import { completeOnboarding } from '../../src/store/profile/thunks';
import { swapQuest, undoQuest } from '../../src/store/quests/thunks';
import { recordSession } from '../../src/store/sessions/thunks';
import {
  completeNextQuest,
  getVisibleQuests,
  launchWithStreak,
  openOnDay,
} from '../support/quests';
import { createDoneQuestRecords, NOW } from '../support/records';
import { createSessionReport } from '../support/sessions';
import {
  captureKillStates,
  delayNextWrite,
  failOperation,
  getRecords,
  getStorageStatus,
  launchFromValues,
  recoverAndRestart,
  recoverStorage,
  setRecords,
} from '../support/storage';
import { flushPromises, launchStore, restartStore } from '../support/store';

const COMPLETION_KEY_NAMES = [
  'progressJournal',
  'profile',
  'dailyQuests',
  'articleStates',
  'achievementsEarned',
];

let app;

beforeEach(async () => {
  app = await launchWithStreak(3);
});

async function expectAtomicChange(action) {
  await flushPromises();
  const before = getRecords(app);
  const killStates = await captureKillStates(app, action);
  const after = getRecords(app);
  for (const values of killStates) {
    expect([before, after]).toContainEqual(getRecords(await launchFromValues(values)));
  }
  expect(after).not.toEqual(before);
  expect(getRecords(await restartStore(app))).toEqual(after);
}

describe('a kill between any two writes shows all or nothing of', () => {
  test('a completion', () => expectAtomicChange(() => completeNextQuest(app)));

  test('a completion in a chunked history', async () => {
    app = await launchStore({ records: { dailyQuests: createDoneQuestRecords(700) } });
    await expectAtomicChange(() => completeNextQuest(app));
  });

  test('an undo', async () => {
    const questId = completeNextQuest(app);
    await expectAtomicChange(() => app.store.dispatch(undoQuest(questId)));
  });

  test('a swap', () =>
    expectAtomicChange(() => app.store.dispatch(swapQuest(getVisibleQuests(app)[0].id))));

  test('a session', () =>
    expectAtomicChange(() => app.store.dispatch(recordSession(createSessionReport()))));

  test('onboarding', async () => {
    app = await launchFromValues([]);
    await expectAtomicChange(() => app.store.dispatch(completeOnboarding({})));
  });
});

test('a kill at any write of a new day leaves one set for that day', async () => {
  for (const values of await captureKillStates(app, () => openOnDay(app, 1))) {
    expect(getRecords(await launchFromValues(values)).dailyQuests).toHaveLength(8);
  }
});

describe.each([
  ['is rejected', 'shouldFail'],
  ['takes effect but reports failure', 'shouldFailAfterWrite'],
])('when a write %s', (_label, failureHook) => {
  describe.each(COMPLETION_KEY_NAMES)('for %s', name => {
    let before;
    let after;
    let questId;

    beforeEach(async () => {
      app.storage[failureHook] = (operation, key) =>
        operation === 'set' && key === `fourleaf.${name}`;
      before = getRecords(app);
      questId = completeNextQuest(app);
      after = getRecords(app);
      await flushPromises();
    });

    test('the completion stays in memory and the failure is reported', () => {
      expect(getRecords(app)).toEqual(after);
      expect(getStorageStatus(app).failure).toBe('writeFailed');
    });

    test('a restart shows the completion whole or not at all', async () => {
      expect([before, after]).toContainEqual(getRecords(await restartStore(app)));
    });

    test('a retry saves the completion', async () => {
      expect(getRecords(await recoverAndRestart(app))).toEqual(after);
    });

    test('a later undo is atomic during the retry', async () => {
      app.store.dispatch(undoQuest(questId));
      const validRecords = [before, after, getRecords(app)];
      for (const values of await captureKillStates(app, () => recoverStorage(app))) {
        expect(validRecords).toContainEqual(getRecords(await launchFromValues(values)));
      }
    });
  });
});

test('a change that was reverted after its write reported failure does not come back', async () => {
  const idleTimer = getRecords(app).pomodoroTimer;
  const blockFields = { startedAt: NOW.toISOString(), durationMs: 2000, remainingMs: 1000 };
  app.storage.shouldFailAfterWrite = () => true;
  setRecords(app, { pomodoroTimer: { ...idleTimer, ...blockFields, status: 'paused' } });
  await flushPromises();
  setRecords(app, { pomodoroTimer: idleTimer });
  expect(getRecords(await recoverAndRestart(app)).pomodoroTimer).toEqual(idleTimer);
});

test('a journal that could not be removed does not revert a later change', async () => {
  failOperation(app.storage, 'remove', ['progressJournal']);
  const questId = completeNextQuest(app);
  await flushPromises();
  app.store.dispatch(undoQuest(questId));
  const expected = getRecords(app);
  expect(getRecords(await recoverAndRestart(app))).toEqual(expected);
});

test('a slow write is not overtaken by a later one', async () => {
  delayNextWrite(app.storage, 500);
  completeNextQuest(app);
  await flushPromises();
  completeNextQuest(app);
  await jest.advanceTimersByTimeAsync(500);
  expect(getRecords(await restartStore(app))).toEqual(getRecords(app));
});

test('a second launch on the same day writes nothing', async () => {
  app.storage.onWrite = jest.fn();
  await launchStore({ storage: app.storage });
  expect(app.storage.onWrite).not.toHaveBeenCalled();
});
