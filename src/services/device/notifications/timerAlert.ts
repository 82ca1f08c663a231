import type { TimerAlert, TimerAlertResult } from '../../notifications';
import { createTaskQueue } from '../../taskQueue';
import { createChannelSchedule } from './channelSchedule';
import type { NotifeeLibrary, NotificationPermissions } from './permissions';

const CHANNEL_ID = 'timer';

export function createTimerAlert(
  library: NotifeeLibrary,
  permissions: NotificationPermissions,
): TimerAlert {
  const { default: notifee, AlarmType, AndroidImportance, AndroidNotificationSetting } = library;
  const replaceSchedule = createChannelSchedule(library, {
    id: CHANNEL_ID,
    name: 'Pomodoro timer',
    importance: AndroidImportance.HIGH,
  });
  // Keeps `cancel` behind a `set` that is waiting for the permission prompt.
  const enqueueTask = createTaskQueue();
  let hasRequestedPermission = false;

  /** Prompts at most once per launch, so that a refusal is not questioned at every block. */
  function resolvePermission(canPrompt: boolean) {
    if (hasRequestedPermission || !canPrompt) {
      return permissions.readPermission(CHANNEL_ID);
    }
    hasRequestedPermission = true;
    return permissions.requestPermission(CHANNEL_ID);
  }

  async function scheduleAlert(
    time: Date,
    body: string,
    canPrompt: boolean,
  ): Promise<TimerAlertResult> {
    if ((await resolvePermission(canPrompt)) === 'denied') {
      await replaceSchedule([]);
      return 'denied';
    }
    // Android silently drops an exact alarm that is not permitted. iOS always reports ENABLED.
    const { android } = await notifee.getNotificationSettings();
    const isExact = android.alarm === AndroidNotificationSetting.ENABLED;
    const alarmType = isExact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await replaceSchedule([{ timestamp: time.getTime(), title: 'Pomodoro', body, alarmType }]);
    return isExact ? 'exact' : 'inexact';
  }

  return {
    set: (time, text, { canPrompt = true } = {}) =>
      enqueueTask(() => scheduleAlert(time, text, canPrompt)),
    cancel: () => enqueueTask(() => replaceSchedule([])),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
