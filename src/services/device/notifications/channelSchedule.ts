import type { AlarmType, AndroidChannel } from '@notifee/react-native';
import { createTaskQueue } from '../../taskQueue';
import type { NotifeeLibrary } from './permissions';

/** iOS truncates a trigger to whole seconds and never fires one that has passed when it is added. */
const MIN_LEAD_TIME_MS = 3000;

interface OneShot {
  timestamp: number;
  title: string;
  body: string;
  alarmType: AlarmType;
}

function isSameOneShot(first: OneShot, second: OneShot): boolean {
  return (
    first.timestamp === second.timestamp &&
    first.title === second.title &&
    first.body === second.body &&
    first.alarmType === second.alarmType
  );
}

/**
 * Returns a function that replaces all notifications of `channel`, pending or delivered, with the
 * given one-shots. It sends only the difference, so an unchanged schedule makes no native call.
 */
export function createChannelSchedule(library: NotifeeLibrary, channel: AndroidChannel) {
  const { default: notifee, TriggerType } = library;
  const enqueueTask = createTaskQueue();
  const idPrefix = `${channel.id}-`;
  let requested: OneShot[] = [];
  /** Holds only what this process created: after a force stop, Android lists ids without alarms. */
  let created: (OneShot & { id: string })[] = [];
  /** Ids left by earlier launches, or null until they are read. */
  let inheritedIds: string[] | null = null;
  /** Keeps a cancelled id from being reused: Android deletes its row after the call resolves. */
  let revision = 0;

  async function readStoredIds(): Promise<string[]> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const delivered = await notifee.getDisplayedNotifications();
    const deliveredIds = delivered.flatMap(({ id }) => id ?? []);
    return [...pendingIds, ...deliveredIds].filter(id => id.startsWith(idPrefix));
  }

  async function cancelAllExcept(retainedIds: string[]): Promise<void> {
    inheritedIds ??= await readStoredIds();
    const existingIds = [...inheritedIds, ...created.map(({ id }) => id)];
    const obsoleteIds = existingIds.filter(id => !retainedIds.includes(id));
    if (obsoleteIds.length > 0) {
      await notifee.cancelAllNotifications([...new Set(obsoleteIds)]);
      inheritedIds = inheritedIds.filter(id => retainedIds.includes(id));
      created = created.filter(({ id }) => retainedIds.includes(id));
    }
  }

  function createTrigger(id: string, { timestamp, title, body, alarmType }: OneShot) {
    const android = {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    };
    return notifee.createTriggerNotification(
      { id, title, body, android, ios: { sound: 'default' } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestamp, Date.now() + MIN_LEAD_TIME_MS),
        alarmManager: { type: alarmType },
      },
    );
  }

  async function applyLatestRequest(): Promise<void> {
    revision += 1;
    const retained = created.filter(entry => requested.some(other => isSameOneShot(entry, other)));
    const missing = requested
      .filter(entry => !retained.some(other => isSameOneShot(entry, other)))
      .filter(entry => entry.timestamp > Date.now())
      .map(entry => ({ ...entry, id: `${idPrefix}${entry.timestamp}-${revision}` }));

    await cancelAllExcept([...retained, ...missing].map(({ id }) => id));
    if (missing.length > 0) {
      await notifee.createChannel({ ...channel, sound: 'default' });
    }
    for (const entry of missing) {
      await createTrigger(entry.id, entry);
      created.push(entry);
    }
  }

  return function replaceSchedule(oneShots: OneShot[]): Promise<void> {
    requested = oneShots;
    return enqueueTask(applyLatestRequest);
  };
}
