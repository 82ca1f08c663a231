import { settingsChanged } from '../../src/store/events';
import { activateApp } from '../../src/store/lifecycle';
import { selectSettings } from '../../src/store/profile/selectors';
import { selectQuestSet } from '../../src/store/quests/selectors';
import { completeQuest, undoQuest } from '../../src/store/quests/thunks';
import { createProfileRecord } from '../support/records';
import { flushPromises, launchStore, restartStore } from '../support/store';
import { createFakeNotifee, expectDeliveryTimes } from './support/fakeNotifee';
import { createNotificationServices } from './support/notifications';

/** Launches the store over the real adapter, with a daily reminder at 20:00. */
async function launchWithReminder(platform) {
  const fake = createFakeNotifee(platform);
  const configureServices = services =>
    Object.assign(services, createNotificationServices(fake.library));
  const profile = createProfileRecord({ reminderEnabled: true, reminderTime: '20:00' });
  const app = await launchStore({ records: { profile }, configureServices });
  return { ...fake, store: app.store, restartApp: () => restartStore(app, { configureServices }) };
}

function completeAllQuests(store) {
  const questIds = selectQuestSet(store.getState()).map(({ quest }) => quest.id);
  questIds.forEach(questId => store.dispatch(completeQuest(questId, '')));
  return questIds;
}

describe.each(['android', 'ios'])('a reminder at 20:00 on %s', platform => {
  test('skips today and fires tomorrow if all quests are done', async () => {
    const { store, deliverUntil } = await launchWithReminder(platform);
    completeAllQuests(store);

    expectDeliveryTimes(await deliverUntil('2026-10-15T23:00+02:00'), ['2026-10-15T20:00+02:00']);
  });

  test('is restored for today by an undo', async () => {
    const { store, deliverUntil } = await launchWithReminder(platform);
    const [questId] = completeAllQuests(store);
    await deliverUntil('2026-10-14T11:00+02:00');
    store.dispatch(undoQuest(questId));

    expectDeliveryTimes(await deliverUntil('2026-10-14T23:00+02:00'), ['2026-10-14T20:00+02:00']);
  });

  test('fires on each of three days without the app being opened', async () => {
    const { deliverUntil } = await launchWithReminder(platform);

    expectDeliveryTimes(await deliverUntil('2026-10-17T10:00+02:00'), [
      '2026-10-14T20:00+02:00',
      '2026-10-15T20:00+02:00',
      '2026-10-16T20:00+02:00',
    ]);
  });

  test('fires once, at 20:00 local time, after a move to Tokyo and a cold start', async () => {
    const { restartApp, deliverUntil } = await launchWithReminder(platform);
    setTimeZone('Asia/Tokyo');
    await restartApp();

    expectDeliveryTimes(await deliverUntil('2026-10-15T19:00+09:00'), ['2026-10-14T20:00+09:00']);
  });

  test.each([
    ['ends', '2026-10-24T20:00+02:00', '2026-10-25T20:00+01:00'],
    ['starts', '2027-03-27T20:00+01:00', '2027-03-28T20:00+02:00'],
  ])('stays at 20:00 when daylight saving time %s', async (_change, timeBefore, timeAfter) => {
    jest.setSystemTime(Date.parse(timeBefore) - 60_000);
    const { deliverUntil } = await launchWithReminder(platform);

    expectDeliveryTimes(await deliverUntil(timeAfter), [timeBefore, timeAfter]);
  });

  test('fires only at the new time after the time is changed', async () => {
    const { store, deliverUntil } = await launchWithReminder(platform);
    store.dispatch(settingsChanged({ reminderTime: '18:30' }));

    expectDeliveryTimes(await deliverUntil('2026-10-14T23:00+02:00'), ['2026-10-14T18:30+02:00']);
  });

  test('is not duplicated by a cold start', async () => {
    const { restartApp, deliverUntil } = await launchWithReminder(platform);
    await restartApp();

    expect(await deliverUntil('2026-10-14T23:00+02:00')).toHaveLength(1);
  });

  test('is removed from the notification list when the app is opened', async () => {
    const { store, system, deliverUntil } = await launchWithReminder(platform);
    expect(await deliverUntil('2026-10-14T21:00+02:00')).toHaveLength(1);
    store.dispatch(activateApp());
    await flushPromises();

    expect(system.displayedIds.size).toBe(0);
  });

  test('is switched off when permission is revoked', async () => {
    const { store, system } = await launchWithReminder(platform);
    system.authorization = 'DENIED';
    store.dispatch(activateApp());
    await flushPromises();

    expect(selectSettings(store.getState()).reminderEnabled).toBe(false);
    expect(system.alarms.size).toBe(0);
  });
});
