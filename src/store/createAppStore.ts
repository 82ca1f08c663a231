import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { registerFeedbackListeners } from './feedback/listeners';
import { createPersistence } from './persistence/createPersistence';
import { registerPersistenceListeners } from './persistence/listeners';
import { registerPlaybackListeners } from './playback/listeners';
import { registerPomodoroListeners } from './pomodoro/listeners';
import { registerReminderListeners } from './reminders/listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export function createAppStore(services: Services) {
  const dependencies = { services, persistence: createPersistence(services.storage) };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });

  registerPersistenceListeners(startListening);
  registerFeedbackListeners(startListening);
  registerReminderListeners(startListening);
  registerPlaybackListeners(startListening);
  registerPomodoroListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole state on each action, which is slow on a long history.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}
