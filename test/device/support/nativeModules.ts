import { createAsyncStorageModule } from '../../standIns/asyncStorageModule';

function createAsyncMethods(names) {
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));
}

/** The iOS modules behind the libraries' own JavaScript. Storage is kept in `storedValues`. */
export function createNativeModules(storedValues) {
  const emitterMethods = { addListener() {}, removeListeners() {} };

  return {
    RNCAsyncStorage: createAsyncStorageModule(storedValues),
    RNHapticFeedback: { isSupported: () => true, trigger: jest.fn(), triggerPattern: jest.fn() },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    NotifeeApiModule: {
      ...emitterMethods,
      ...createAsyncMethods(['createTriggerNotification', 'cancelAllNotificationsWithIds']),
      getNotificationSettings: async () => ({ authorizationStatus: 1, ios: {} }),
      getTriggerNotificationIds: async () => [],
      getDisplayedNotifications: async () => [],
    },
    TrackPlayerModule: {
      ...emitterMethods,
      ...createAsyncMethods(['setupPlayer', 'updateOptions', 'setRepeatMode', 'setVolume']),
      ...createAsyncMethods(['add', 'reset', 'seekTo', 'play', 'pause']),
      getPlaybackState: async () => ({ state: 'ready' }),
      getPlayWhenReady: async () => false,
      CAPABILITY_PLAY: 'play',
      CAPABILITY_PAUSE: 'pause',
      CAPABILITY_STOP: 'stop',
      CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
      REPEAT_OFF: 0,
      REPEAT_QUEUE: 2,
    },
  };
}
