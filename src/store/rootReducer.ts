import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { achievementsEarnedReducer } from './achievements/slice';
import { articleStatesReducer } from './articles/slice';
import { diaryDraftsReducer, diaryEntriesReducer } from './diary/slice';
import { progressReset, recordsLoaded } from './events';
import { feedbackReducer } from './feedback/slice';
import { storageStatusReducer } from './persistence/slice';
import { playbackReducer } from './playback/slice';
import { pomodoroAlertReducer, pomodoroTimerReducer } from './pomodoro/slice';
import { profileReducer } from './profile/slice';
import { dailyQuestsReducer } from './quests/slice';
import { remindersReducer } from './reminders/slice';
import { techniqueSessionsReducer } from './sessions/slice';
import { taskDraftsReducer, taskItemsReducer } from './tasks/slice';

const combinedReducer = combineReducers({
  // Persisted: these properties make up `Records`.
  profile: profileReducer,
  dailyQuests: dailyQuestsReducer,
  techniqueSessions: techniqueSessionsReducer,
  articleStates: articleStatesReducer,
  achievementsEarned: achievementsEarnedReducer,
  pomodoroTimer: pomodoroTimerReducer,
  diaryEntries: diaryEntriesReducer,
  diaryDrafts: diaryDraftsReducer,
  taskItems: taskItemsReducer,
  taskDrafts: taskDraftsReducer,
  // In memory only.
  storageStatus: storageStatusReducer,
  feedback: feedbackReducer,
  playback: playbackReducer,
  pomodoroAlert: pomodoroAlertReducer,
  reminders: remindersReducer,
});

type State = ReturnType<typeof combinedReducer>;

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (progressReset.match(action)) {
    return combinedReducer(undefined, action);
  }
  if (recordsLoaded.match(action)) {
    return combinedReducer({ ...state, ...action.payload }, action);
  }
  return combinedReducer(state, action);
}
