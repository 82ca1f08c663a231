import { expectDeliveryTimes, PROMPT_DURATION_MS } from './support/fakeNotifee';
import { createNotificationFixture, createNotificationServices } from './support/notifications';

const TONIGHT = new Date('2026-10-14T20:00+02:00');
const TOMORROW_NIGHT = new Date('2026-10-15T20:00+02:00');
const NEXT_YEAR = new Date('2027-10-14T20:00+02:00');
const TEXT = 'Quests are waiting.';

describe.each(['android', 'ios'])('scheduling on %s', platform => {
  test('reminders end after 30 days', async () => {
    const { reminders, deliverUntil } = createNotificationFixture(platform);
    await reminders.schedule(TONIGHT, TEXT);

    expect(await deliverUntil(NEXT_YEAR)).toHaveLength(30);
  });

  test('an unchanged schedule makes no native call', async () => {
    const { reminders, notifee } = createNotificationFixture(platform);
    await reminders.schedule(TONIGHT, TEXT);
    jest.clearAllMocks();
    await reminders.schedule(TONIGHT, TEXT);

    expect(Object.values(notifee).flatMap(method => method.mock.calls)).toEqual([]);
  });

  test('a new day creates one notification', async () => {
    const { reminders, notifee } = createNotificationFixture(platform);
    await reminders.schedule(TONIGHT, TEXT);
    notifee.createTriggerNotification.mockClear();
    await reminders.schedule(TOMORROW_NIGHT, TEXT);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('a schedule directly after a cancellation is kept', async () => {
    const { reminders, deliverUntil } = createNotificationFixture(platform);
    await reminders.schedule(TONIGHT, TEXT);
    await reminders.cancel();
    await reminders.schedule(TONIGHT, TEXT);

    expect(await deliverUntil(NEXT_YEAR)).toHaveLength(30);
  });

  test('a cancellation during scheduling leaves nothing behind', async () => {
    const { reminders, deliverUntil } = createNotificationFixture(platform);
    reminders.schedule(TONIGHT, TEXT);
    await Promise.resolve();
    await reminders.cancel();

    expect(await deliverUntil(NEXT_YEAR)).toEqual([]);
  });

  test('cancelling clears the pending and delivered reminders of an earlier launch', async () => {
    const { reminders, library, system, deliverUntil } = createNotificationFixture(platform);
    await reminders.schedule(TONIGHT, TEXT);
    await deliverUntil(TOMORROW_NIGHT);
    await createNotificationServices(library).reminders.cancel();

    expect(system.displayedIds.size).toBe(0);
    expect(await deliverUntil(NEXT_YEAR)).toEqual([]);
  });

  test('a first time that has just passed does not block the later days', async () => {
    const { reminders, deliverUntil } = createNotificationFixture(platform);
    jest.setSystemTime(TONIGHT);
    await reminders.schedule(TONIGHT, TEXT);

    expectDeliveryTimes(await deliverUntil(TOMORROW_NIGHT), [TOMORROW_NIGHT]);
  });

  test('the next call completes a schedule that failed', async () => {
    const { reminders, notifee, deliverUntil } = createNotificationFixture(platform);
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Injected failure'));
    await expect(reminders.schedule(TONIGHT, TEXT)).rejects.toThrow('Injected failure');
    await reminders.schedule(TONIGHT, TEXT);

    expect(await deliverUntil(NEXT_YEAR)).toHaveLength(30);
  });
});

test('a launch after an Android force stop sets the alarms again', async () => {
  const { reminders, library, system, deliverUntil } = createNotificationFixture('android');
  await reminders.schedule(TONIGHT, TEXT);
  system.alarms.clear();
  await createNotificationServices(library).reminders.schedule(TONIGHT, TEXT);

  expect(await deliverUntil(NEXT_YEAR)).toHaveLength(30);
});

test('a reminder has its text, an icon, a sound and a tap action', async () => {
  const { reminders, system, deliverUntil } = createNotificationFixture('android');
  await reminders.schedule(TONIGHT, TEXT);
  const [notification] = await deliverUntil(TONIGHT);

  expect(notification).toMatchObject({
    body: TEXT,
    android: { smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
  expect(system.channels.get(notification.android.channelId).sound).toBe('default');
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'denied'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('status %s is read as %s without a prompt', async (authorization, expected) => {
    const { reminders, notifee } = createNotificationFixture('ios', { authorization });

    expect(await reminders.permission()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ])('a prompt answered with %s resolves to %s', async (promptAnswer, expected) => {
    const { reminders } = createNotificationFixture('ios', {
      authorization: 'NOT_DETERMINED',
      promptAnswer,
    });
    const request = reminders.requestPermission();
    await jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS);

    expect(await request).toBe(expected);
  });

  test('a blocked Android channel counts as denied', async () => {
    const { reminders } = createNotificationFixture('android', { blockedChannelIds: ['reminder'] });

    expect(await reminders.requestPermission()).toBe('denied');
  });

  test('overlapping requests share one prompt', async () => {
    const { reminders, notifee } = createNotificationFixture('android', {
      authorization: 'DENIED',
    });
    const requests = [reminders.requestPermission(), reminders.requestPermission()];
    await jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS);

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(await Promise.all(requests)).toEqual(['granted', 'granted']);
  });
});
