import { expectDeliveryTimes, PROMPT_DURATION_MS } from './support/fakeNotifee';
import { createNotificationFixture, createNotificationServices } from './support/notifications';

const BLOCK_END = new Date('2026-10-14T10:25+02:00');
const LATER_BLOCK_END = new Date('2026-10-14T10:40+02:00');
const TEXT = 'Time for a break.';

describe.each(['android', 'ios'])('the timer alert on %s', platform => {
  test('fires once at the given time', async () => {
    const { timerAlert, deliverUntil } = createNotificationFixture(platform);

    expect(await timerAlert.set(BLOCK_END, TEXT)).toBe('exact');
    expect(await deliverUntil(LATER_BLOCK_END)).toMatchObject([{ time: BLOCK_END, body: TEXT }]);
  });

  test('replaces the alert of an earlier launch', async () => {
    const { timerAlert, library, deliverUntil } = createNotificationFixture(platform);
    await timerAlert.set(BLOCK_END, TEXT);
    await createNotificationServices(library).timerAlert.set(LATER_BLOCK_END, TEXT);

    expectDeliveryTimes(await deliverUntil(LATER_BLOCK_END), [LATER_BLOCK_END]);
  });

  test('fires if it is set less than a second ahead', async () => {
    const { timerAlert, deliverUntil } = createNotificationFixture(platform);
    await timerAlert.set(new Date(Date.now() + 500), TEXT);

    expect(await deliverUntil(Date.now() + 5000)).toHaveLength(1);
  });

  test('is removed from the notification list by cancel', async () => {
    const { timerAlert, system, deliverUntil } = createNotificationFixture(platform);
    await timerAlert.set(BLOCK_END, TEXT);
    expect(await deliverUntil(BLOCK_END)).toHaveLength(1);
    await timerAlert.cancel();

    expect(system.displayedIds.size).toBe(0);
  });

  test('is unaffected by cancelling the reminders', async () => {
    const { timerAlert, reminders, deliverUntil } = createNotificationFixture(platform);
    await timerAlert.set(BLOCK_END, TEXT);
    await reminders.cancel();

    expectDeliveryTimes(await deliverUntil(BLOCK_END), [BLOCK_END]);
  });
});

describe('Android permissions', () => {
  test('without exact alarms the alert is inexact and still fires', async () => {
    const { timerAlert, deliverUntil } = createNotificationFixture('android', {
      allowsExactAlarms: false,
    });

    expect(await timerAlert.set(BLOCK_END, TEXT)).toBe('inexact');
    expect(await deliverUntil(BLOCK_END)).toHaveLength(1);
  });

  test('setting the alert again after exact alarms are allowed makes it exact', async () => {
    const { timerAlert, library, notifee, system } = createNotificationFixture('android', {
      allowsExactAlarms: false,
    });
    await timerAlert.set(BLOCK_END, TEXT);
    system.allowsExactAlarms = true;
    await timerAlert.set(BLOCK_END, TEXT);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(library.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    expect(system.alarms.size).toBe(1);
  });

  test('a refused prompt is not repeated for the next block', async () => {
    const { timerAlert, notifee } = createNotificationFixture('android', {
      authorization: 'DENIED',
      promptAnswer: 'DENIED',
    });
    const results = [timerAlert.set(BLOCK_END, TEXT), timerAlert.set(LATER_BLOCK_END, TEXT)];
    await jest.advanceTimersByTimeAsync(2 * PROMPT_DURATION_MS);

    expect(await Promise.all(results)).toEqual(['denied', 'denied']);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('no prompt opens if canPrompt is false', async () => {
    const { timerAlert, notifee } = createNotificationFixture('android', {
      authorization: 'DENIED',
    });

    expect(await timerAlert.set(BLOCK_END, TEXT, { canPrompt: false })).toBe('denied');
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test('a cancellation while the prompt is open leaves no alert', async () => {
    const { timerAlert, deliverUntil } = createNotificationFixture('android', {
      authorization: 'DENIED',
    });
    timerAlert.set(BLOCK_END, TEXT);
    timerAlert.cancel();
    await jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS);

    expect(await deliverUntil(BLOCK_END)).toEqual([]);
  });

  test('a blocked reminder channel does not block the alert', async () => {
    const { timerAlert } = createNotificationFixture('android', {
      blockedChannelIds: ['reminder'],
    });

    expect(await timerAlert.set(BLOCK_END, TEXT)).toBe('exact');
  });
});
