import { addDays } from 'date-fns/addDays';
import { activateApp } from '../../src/store/lifecycle';
import { selectCurrentStreak } from '../../src/store/profile/selectors';
import { selectPendingQuests, selectQuestSet } from '../../src/store/quests/selectors';
import { completeQuest } from '../../src/store/quests/thunks';
import { createProfileRecord, NOW, YESTERDAY } from './records';
import { launchStore } from './store';

export function launchWithProfile(profileFields, records = {}) {
  return launchStore({ records: { profile: createProfileRecord(profileFields), ...records } });
}

/** Launches with a current and best streak of `dayCount` whose last active date is yesterday. */
export function launchWithStreak(dayCount, profileFields = {}) {
  return launchWithProfile({
    currentStreak: dayCount,
    bestStreak: dayCount,
    lastActiveDate: YESTERDAY,
    ...profileFields,
  });
}

/** Sets the device clock to `time` and brings the app to the foreground. */
export function openAtTime({ store }, time) {
  jest.setSystemTime(new Date(time));
  store.dispatch(activateApp());
}

/** `dayOffset` counts from TODAY. */
export function openOnDay(app, dayOffset) {
  openAtTime(app, addDays(NOW, dayOffset));
}

export function getProfile({ store }) {
  return store.getState().profile;
}

export function getDisplayedStreak({ store }) {
  return selectCurrentStreak(store.getState());
}

export function getVisibleQuests({ store }) {
  return selectQuestSet(store.getState()).map(({ quest }) => quest);
}

export function getVisibleTemplates({ store }) {
  return selectQuestSet(store.getState()).map(({ template }) => template);
}

/** Completes the first pending quest on screen and returns its id. */
export function completeNextQuest({ store }, note = '') {
  const [{ quest }] = selectPendingQuests(store.getState());
  store.dispatch(completeQuest(quest.id, note));
  return quest.id;
}

export function sumRowXp({ dailyQuests, techniqueSessions }) {
  return [...dailyQuests, ...techniqueSessions].reduce((sum, row) => sum + row.xpAwarded, 0);
}
