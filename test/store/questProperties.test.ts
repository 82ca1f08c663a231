import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { completeQuest, swapQuest, undoQuest } from '../../src/store/quests/thunks';
import {
  getDisplayedStreak,
  getVisibleQuests,
  launchWithStreak,
  openAtTime,
  sumRowXp,
} from '../support/quests';
import { NOW } from '../support/records';
import { getRecords } from '../support/storage';
import { restartStore } from '../support/store';

const QUEST_THUNKS = {
  complete: questId => completeQuest(questId, ''),
  undo: undoQuest,
  swap: swapQuest,
};

const questStep = fc.record({
  type: fc.constantFrom('complete', 'complete', 'undo', 'swap'),
  slot: fc.nat(3),
});
const clockStep = fc.record({
  type: fc.constant('clock'),
  hours: fc.oneof(
    fc.integer({ min: -72, max: 72 }),
    fc.constantFrom(1, 1, 1, 15, -15, 20, -20, 3000, -3000).map(days => days * 24),
  ),
});
const stepSequence = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: questStep },
    { weight: 3, arbitrary: clockStep },
    { weight: 1, arbitrary: fc.constant({ type: 'restart' }) },
  ),
  { maxLength: 50, size: 'max' },
);

async function runStep(app, step) {
  if (step.type === 'restart') {
    return restartStore(app);
  }
  if (step.type === 'clock') {
    openAtTime(app, addHours(new Date(), step.hours));
  } else {
    app.store.dispatch(QUEST_THUNKS[step.type](getVisibleQuests(app)[step.slot].id));
  }
  return app;
}

function captureState(app) {
  return { ...getRecords(app), quests: getVisibleQuests(app), streak: getDisplayedStreak(app) };
}

/** Runs random step sequences and calls `assertTransition` for each step that `isSelected`. */
function assertProperty(assertTransition, isSelected = _step => true) {
  const property = fc.asyncProperty(stepSequence, async steps => {
    jest.setSystemTime(NOW);
    let app = await launchWithStreak(40);
    for (const step of steps) {
      const before = captureState(app);
      app = await runStep(app, step);
      if (isSelected(step)) {
        assertTransition({ before, after: captureState(app) });
      }
    }
  });
  return fc.assert(property, { seed: 20261014, numRuns: 30 });
}

function isBackwardStep(step) {
  return step.type === 'clock' && step.hours < 0;
}

describe('over random completions, undos, swaps, restarts and clock steps', () => {
  test('total XP equals what the rows awarded', () =>
    assertProperty(({ after }) => expect(after.profile.totalXp).toBe(sumRowXp(after))));

  test('no date gets two sets', () =>
    assertProperty(({ after }) => {
      const rows = after.dailyQuests.filter(quest => quest.status !== 'swapped');
      expect(rows).toHaveLength(new Set(rows.map(quest => quest.date)).size * 4);
    }));

  test('no date gets two swaps', () =>
    assertProperty(({ after }) => {
      const rows = after.dailyQuests.filter(quest => quest.status === 'swapped');
      expect(rows).toHaveLength(new Set(rows.map(quest => quest.date)).size);
    }));

  test('a backward step keeps the set and generates none', () =>
    assertProperty(({ before, after }) => {
      expect(after.dailyQuests).toEqual(before.dailyQuests);
      expect(after.quests).toEqual(before.quests);
    }, isBackwardStep));

  test('a backward step never costs a streak', () =>
    assertProperty(
      ({ before, after }) => expect(after.streak).toBeGreaterThanOrEqual(before.streak),
      isBackwardStep,
    ));

  test('a restart changes nothing', () =>
    assertProperty(
      ({ before, after }) => expect(after).toEqual(before),
      step => step.type === 'restart',
    ));
});
