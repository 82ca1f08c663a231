import { selectIsSwapAvailable } from '../../src/store/quests/selectors';
import { completeQuest, swapQuest, undoQuest } from '../../src/store/quests/thunks';
import { recordSession } from '../../src/store/sessions/thunks';
import {
  completeNextQuest,
  getDisplayedStreak,
  getProfile,
  getVisibleQuests,
  launchWithStreak,
  openAtTime,
  openOnDay,
} from '../support/quests';
import { TODAY } from '../support/records';
import { createSessionReport } from '../support/sessions';
import { launchStore, restartStore } from '../support/store';

const TOMORROW = '2026-10-15';
const FAR_FUTURE = '2035-06-01T10:00:00';

let app;

function getSetDate() {
  return getVisibleQuests(app)[0].date;
}

/** Opens the app on `dayOffset`, completes a quest and returns the displayed streak. */
function completeOnDay(dayOffset) {
  openOnDay(app, dayOffset);
  completeNextQuest(app);
  return getDisplayedStreak(app);
}

afterEach(() => setTimeZone('Europe/Berlin'));

describe('the day turns', () => {
  beforeEach(async () => {
    app = await launchStore();
  });

  test('at launch', async () => {
    jest.setSystemTime(new Date(`${TOMORROW}T00:00:00`));
    app = await restartStore(app);
    expect(getSetDate()).toBe(TOMORROW);
  });

  test('on return to the foreground', () => {
    openAtTime(app, `${TOMORROW}T00:00:00`);
    expect(getSetDate()).toBe(TOMORROW);
  });

  test('no earlier than local midnight', () => {
    openAtTime(app, `${TODAY}T23:59:59`);
    expect(getSetDate()).toBe(TODAY);
  });
});

test.each([
  ['Europe/Berlin', '2026-10-25T00:10', '2026-10-26T23:50'],
  ['Europe/Berlin', '2027-03-27T23:50', '2027-03-28T00:10'],
  ['America/Los_Angeles', '2026-11-01T00:10', '2026-11-02T23:50'],
  ['America/Santiago', '2026-09-05T23:50', '2026-09-06T01:10'],
  ['Pacific/Kiritimati', '2026-12-31T00:10', '2027-01-01T23:50'],
])('in %s, quests at %s and %s make a streak of 2', async (timeZone, firstTime, secondTime) => {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(firstTime));
  app = await launchStore();
  completeNextQuest(app);
  openAtTime(app, secondTime);
  completeNextQuest(app);
  expect(getProfile(app)).toMatchObject({
    currentStreak: 2,
    lastActiveDate: secondTime.slice(0, 10),
  });
});

describe('a quest opened before midnight', () => {
  let questId;

  function completeAfterMidnight(timeOfDay) {
    jest.setSystemTime(new Date(`${TOMORROW}T${timeOfDay}`));
    return app.store.dispatch(completeQuest(questId, 'Just in time'));
  }

  beforeEach(async () => {
    app = await launchWithStreak(6);
    openAtTime(app, `${TODAY}T23:58`);
    questId = getVisibleQuests(app)[0].id;
  });

  test('counts for its own date', () => {
    completeAfterMidnight('00:03');
    expect(getProfile(app)).toMatchObject({ currentStreak: 7, lastActiveDate: TODAY });
  });

  test('keeps its note', () => {
    completeAfterMidnight('00:03');
    expect(app.store.getState().dailyQuests[0].note).toBe('Just in time');
  });

  test('lets a quest of the new day extend the streak again', () => {
    completeAfterMidnight('00:03');
    completeNextQuest(app);
    expect(getDisplayedStreak(app)).toBe(8);
  });

  test('does not move the last active date back once the new day is active', () => {
    openAtTime(app, `${TOMORROW}T00:01`);
    completeNextQuest(app);
    completeAfterMidnight('00:03');
    expect(getProfile(app).lastActiveDate).toBe(TOMORROW);
  });

  test.each([
    ['00:59', 'completed'],
    ['01:00', 'expired'],
  ])('and finished at %s is %s', (timeOfDay, expected) => {
    expect(completeAfterMidnight(timeOfDay)).toBe(expected);
  });
});

describe('when the clock steps back three days', () => {
  beforeEach(async () => {
    app = await launchWithStreak(40);
  });

  test('the set stays and nothing is generated, also after a restart', async () => {
    const expected = getVisibleQuests(app);
    openOnDay(app, -3);
    app = await restartStore(app);
    expect(getVisibleQuests(app)).toEqual(expected);
    expect(app.store.getState().dailyQuests).toEqual(expected);
  });

  test('the streak stays', () => {
    openOnDay(app, -3);
    expect(getDisplayedStreak(app)).toBe(40);
  });

  test('only the first completion of each set moves the streak', () => {
    expect([-3, -3, -2, 1].map(completeOnDay)).toEqual([41, 41, 41, 42]);
  });

  test('a used swap stays used', () => {
    app.store.dispatch(swapQuest(getVisibleQuests(app)[0].id));
    openOnDay(app, -3);
    expect(selectIsSwapAvailable(app.store.getState())).toBe(false);
  });

  test('a quest of the set can still be undone', () => {
    const questId = completeNextQuest(app);
    openOnDay(app, -3);
    app.store.dispatch(undoQuest(questId));
    expect(getProfile(app)).toMatchObject({ totalXp: 0, currentStreak: 40 });
  });

  test('the session cap does not restart', () => {
    [0, 0, 0, -3].forEach((dayOffset, index) => {
      openOnDay(app, dayOffset);
      const report = createSessionReport({ id: `session-${index}` });
      app.store.dispatch(recordSession(report));
    });
    expect(getProfile(app).totalXp).toBe(15);
  });
});

describe('with a streak of 40 and a wrong clock', () => {
  beforeEach(async () => {
    app = await launchWithStreak(40);
  });

  test('opening once in 2035 costs nothing', () => {
    openAtTime(app, FAR_FUTURE);
    expect([0, 1].map(completeOnDay)).toEqual([41, 42]);
    expect(getSetDate()).toBe(TOMORROW);
  });

  test('a streak restarted in 2035 grows after the correction', () => {
    openAtTime(app, FAR_FUTURE);
    completeNextQuest(app);
    expect(getDisplayedStreak(app)).toBe(1);
    openOnDay(app, 0);
    expect([1, 2].map(completeOnDay)).toEqual([2, 3]);
  });

  test('opening ten days ahead keeps the streak until the day after that set', () => {
    openOnDay(app, 10);
    expect([0, 11].map(completeOnDay)).toEqual([41, 42]);
  });

  test.each([
    [14, '2026-10-28'],
    [15, TOMORROW],
  ])('a step forward from %i days behind shows the set of %s', (dayCount, expectedDate) => {
    [dayCount, 0, 1].forEach(dayOffset => openOnDay(app, dayOffset));
    expect(getSetDate()).toBe(expectedDate);
  });

  test('a step forward to a date that had a set generates none', () => {
    openAtTime(app, FAR_FUTURE);
    [-1, 0].forEach(dayOffset => openOnDay(app, dayOffset));
    expect(app.store.getState().dailyQuests).toHaveLength(8);
  });

  describe('that ran 20 days behind for a day', () => {
    beforeEach(() => {
      completeOnDay(0);
      openOnDay(app, -20);
      completeOnDay(-19);
    });

    test('the streak carries over when the clock passes the latest set', () => {
      expect(completeOnDay(1)).toBe(43);
    });

    test('the latest set does not count twice when the clock returns to it', () => {
      expect([0, 1].map(completeOnDay)).toEqual([42, 43]);
    });

    test('a streak that ended meanwhile does not carry over', () => {
      openOnDay(app, -16);
      expect(completeOnDay(1)).toBe(1);
    });
  });
});
