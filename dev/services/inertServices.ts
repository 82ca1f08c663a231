import type { Services } from '../../src/services';
import type { NotificationPermission } from '../../src/services/notifications';

/** Stand-ins that report `permission` and otherwise do nothing. */
export function createInertServices(permission: NotificationPermission) {
  return {
    reminders: {
      requestPermission: async () => permission,
      permission: async () => permission,
      schedule: async () => {},
      cancel: async () => {},
    },
    timerAlert: {
      set: async () => (permission === 'granted' ? 'exact' : 'denied'),
      cancel: async () => {},
      openAlarmSettings: async () => {},
    },
    haptics: { trigger() {} },
    screenAwake: { activate() {}, deactivate() {} },
    nativeAppearance: { setColorScheme() {} },
  } satisfies Partial<Services>;
}
