const ENUMS = {
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  TriggerType: { TIMESTAMP: 0 },
};

const ANDROID_ROW_DELETION_DELAY_MS = 10;
export const PROMPT_DURATION_MS = 1000;

/**
 * Models notifee 9.1.8 and the system behind it, on Jest's clock. `system` outlives app launches.
 * Its `authorization` and `promptAnswer` are keys of `AuthorizationStatus`.
 */
export function createFakeNotifee(platform) {
  const isAndroid = platform === 'android';
  const system = {
    authorization: 'AUTHORIZED',
    promptAnswer: 'AUTHORIZED',
    allowsExactAlarms: true,
    blockedChannelIds: [],
    channels: new Map(),
    /** Stored notifications by id. An alarm without a row displays nothing. */
    rows: new Map(),
    /** Timestamps by id. */
    alarms: new Map(),
    displayedIds: new Set(),
  };
  let resolvePrompt;

  function getSettings() {
    return {
      authorizationStatus: ENUMS.AuthorizationStatus[system.authorization],
      android: { alarm: Number(!isAndroid || system.allowsExactAlarms) },
    };
  }

  function canDisplay({ android }) {
    const isChannelUsable =
      system.channels.has(android.channelId) &&
      !system.blockedChannelIds.includes(android.channelId);
    return getSettings().authorizationStatus > 0 && (!isAndroid || isChannelUsable);
  }

  const methods = {
    getNotificationSettings: getSettings,
    requestPermission: () =>
      new Promise(resolve => {
        // Android stores a single callback, so an overlapping request discards the earlier one.
        resolvePrompt = resolve;
        setTimeout(() => {
          if (isAndroid || system.authorization === 'NOT_DETERMINED') {
            system.authorization = system.promptAnswer;
          }
          (isAndroid ? resolvePrompt : resolve)(getSettings());
        }, PROMPT_DURATION_MS);
      }),
    isChannelBlocked: id => isAndroid && system.blockedChannelIds.includes(id),
    createChannel: channel => system.channels.set(channel.id, channel),
    getTriggerNotificationIds: () => [...system.rows.keys()],
    getDisplayedNotifications: () => [...system.displayedIds].map(id => ({ id })),
    openAlarmPermissionSettings() {},

    createTriggerNotification(notification, { timestamp, alarmManager }) {
      if (timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const fireTime = isAndroid ? timestamp : Math.floor(timestamp / 1000) * 1000;
      const isExact = alarmManager.type !== ENUMS.AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      const isDropped = fireTime <= Date.now() || (isExact && !getSettings().android.alarm);
      system.rows.set(notification.id, notification);
      if (!isDropped) {
        system.alarms.set(notification.id, fireTime);
      }
    },
    cancelAllNotifications(ids) {
      for (const id of ids) {
        system.alarms.delete(id);
        system.displayedIds.delete(id);
        if (isAndroid) {
          setTimeout(() => system.rows.delete(id), ANDROID_ROW_DELETION_DELAY_MS);
        } else {
          system.rows.delete(id);
        }
      }
    },
  };

  const notifee = {};
  for (const [name, method] of Object.entries(methods)) {
    notifee[name] = jest.fn(async (...args) => method(...args));
  }

  /** Moves the clock to `endTime` and returns the notifications displayed, each with its `time`. */
  async function deliverUntil(endTime) {
    await jest.advanceTimersByTimeAsync(ANDROID_ROW_DELETION_DELAY_MS);
    jest.setSystemTime(new Date(endTime));
    const dueAlarms = [...system.alarms].filter(([, timestamp]) => timestamp <= Date.now());
    const deliveries = [];
    for (const [id, timestamp] of dueAlarms) {
      const notification = system.rows.get(id);
      system.alarms.delete(id);
      system.rows.delete(id);
      if (notification && canDisplay(notification)) {
        system.displayedIds.add(id);
        deliveries.push({ ...notification, time: new Date(timestamp) });
      }
    }
    return deliveries.sort((first, second) => first.time - second.time);
  }

  return { library: { default: notifee, ...ENUMS }, notifee, system, deliverUntil };
}

export function expectDeliveryTimes(deliveries, expectedTimes) {
  expect(deliveries.map(({ time }) => time)).toEqual(expectedTimes.map(time => new Date(time)));
}
