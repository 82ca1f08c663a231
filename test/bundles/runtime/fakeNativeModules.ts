import { createAsyncStorageModule } from '../../standIns/asyncStorageModule';
import { createHostObject } from './createHostObject';

const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };
const WINDOW_METRICS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};
const NOTIFICATION_SETTINGS = { authorizationStatus: 1, ios: {}, android: { alarm: 1 } };

/** Returns `target` with `createDefault(name)` as the value of each property that it lacks. */
function addDefaults(target, createDefault) {
  return new Proxy(target, {
    get: (_target, name) => (name in target ? target[name] : (target[name] = createDefault(name))),
  });
}

/** Any method that `methods` lacks resolves to undefined. */
function createModule(methods = {}, constants = {}) {
  return addDefaults({ getConstants: () => constants, ...methods }, () => async () => {});
}

/** For the objects that Reanimated and Worklets install. Other methods return a host object. */
export function createJsiModule(methods = {}) {
  return addDefaults(methods, () => () => createHostObject());
}

/** Returns the registry of native modules. `onModuleRequest` gets the name of each one looked up. */
export function createNativeModuleRegistry({ storedValues, launchUrl, onModuleRequest }) {
  const linking = createModule({ getInitialURL: async () => launchUrl });
  const modules = addDefaults(
    {
      AppState: createModule({}, { initialAppState: 'active' }),
      Appearance: createModule({ getColorScheme: () => 'light' }),
      DeviceInfo: createModule({}, { Dimensions: { window: WINDOW, screen: WINDOW } }),
      IntentAndroid: linking,
      LinkingManager: linking,
      NativeMicrotasksCxx: { queueMicrotask: callback => Promise.resolve().then(callback) },
      NativePerformanceCxx: null,
      NativeReactNativeFeatureFlagsCxx: addDefaults({}, () => () => undefined),
      NotifeeApiModule: createModule({
        getNotificationSettings: async () => NOTIFICATION_SETTINGS,
        requestPermission: async () => NOTIFICATION_SETTINGS,
        getTriggerNotificationIds: async () => [],
        getDisplayedNotifications: async () => [],
      }),
      RNCSafeAreaContext: createModule({}, { initialWindowMetrics: WINDOW_METRICS }),
      // async-storage tries these two names before its own.
      PlatformLocalStorage: null,
      RNC_AsyncSQLiteDBStorage: null,
      RNCAsyncStorage: createAsyncStorageModule(storedValues),
    },
    () => createModule(),
  );

  return new Proxy(modules, {
    get(_modules, name) {
      onModuleRequest(name);
      return modules[name];
    },
  });
}
