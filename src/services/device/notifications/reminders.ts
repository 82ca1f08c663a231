import { combineDateAndTime, listDates, toLocalDate, toTimeOfDay } from '../../../rules/dates';
import type { ReminderScheduler } from '../../notifications';
import { createChannelSchedule } from './channelSchedule';
import type { NotifeeLibrary, NotificationPermissions } from './permissions';

const CHANNEL_ID = 'reminder';

/** Below notifee's limits on pending triggers: 50 on Android, 64 on iOS. */
const SCHEDULED_DAY_COUNT = 30;

/**
 * Schedules one notification per date. A repeating trigger cannot skip today on iOS, and drifts by
 * an hour at a daylight saving change on Android.
 */
export function createReminderScheduler(
  library: NotifeeLibrary,
  permissions: NotificationPermissions,
): ReminderScheduler {
  const replaceSchedule = createChannelSchedule(library, {
    id: CHANNEL_ID,
    name: 'Daily reminder',
    importance: library.AndroidImportance.DEFAULT,
  });

  return {
    requestPermission: () => permissions.requestPermission(CHANNEL_ID),
    permission: () => permissions.readPermission(CHANNEL_ID),
    schedule(time, text) {
      const timeOfDay = toTimeOfDay(time);
      return replaceSchedule(
        listDates(toLocalDate(time), SCHEDULED_DAY_COUNT).map(date => ({
          timestamp: combineDateAndTime(date, timeOfDay).getTime(),
          title: 'A moment for you',
          body: text,
          alarmType: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        })),
      );
    },
    cancel: () => replaceSchedule([]),
  };
}
