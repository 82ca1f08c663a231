import { settingsChanged } from '../../src/store/events';
import { activateApp } from '../../src/store/lifecycle';
import { selectQuestSet } from '../../src/store/quests/selectors';
import { completeQuest, swapQuest, undoQuest } from '../../src/store/quests/thunks';
import { requestReminderPermission } from '../../src/store/reminders/thunks';
import { openOnDay } from '../support/quests';
import { createProfileRecord } from '../support/records';
import { flushPromises, launchStore, readStoredData, restartStore } from '../support/store';

const TODAY_AT_20 = new Date('2026-10-14T20:00:00+02:00');
const TOMORROW_AT_20 = new Date('2026-10-15T20:00:00+02:00');

afterEach(() => setTimeZone('Europe/Berlin'));

function launchWithReminder(options = {}) {
  const profile = createProfileRecord({ reminderEnabled: true, reminderTime: '20:00' });
  return launchStore({ records: { profile }, ...options });
}

function listQuestIds(store) {
  return selectQuestSet(store.getState()).map(({ quest }) => quest.id);
}

async function dispatchAndFlush(store, action) {
  store.dispatch(action);
  await flushPromises();
}

async function completeQuests(store, questIds = listQuestIds(store)) {
  for (const questId of questIds) {
    await dispatchAndFlush(store, completeQuest(questId, ''));
  }
}

describe('a reminder at 20:00', () => {
  test('says that today’s quests are waiting', async () => {
    const { services } = await launchWithReminder();

    expect(services.reminders.scheduled.text).toMatch(/^Today’s quests are waiting/);
  });

  test('fires today while one quest is pending', async () => {
    const { store, services } = await launchWithReminder();
    await completeQuests(store, listQuestIds(store).slice(1));

    expect(services.reminders.scheduled.time).toEqual(TODAY_AT_20);
  });

  test('skips to tomorrow when all quests are done at 10:00', async () => {
    const { store, services } = await launchWithReminder();
    await completeQuests(store);

    expect(services.reminders.scheduled.time).toEqual(TOMORROW_AT_20);
  });

  test('does not count a swapped quest as pending', async () => {
    const { store, services } = await launchWithReminder();
    store.dispatch(swapQuest(listQuestIds(store)[0]));
    await completeQuests(store);

    expect(services.reminders.scheduled.time).toEqual(TOMORROW_AT_20);
  });

  test('returns to today after an undo at 11:00', async () => {
    const { store, services } = await launchWithReminder();
    await completeQuests(store);
    jest.setSystemTime(new Date('2026-10-14T11:00:00+02:00'));
    await dispatchAndFlush(store, undoQuest(listQuestIds(store)[0]));

    expect(services.reminders.scheduled.time).toEqual(TODAY_AT_20);
  });

  test('skips every day on which a finished set stays after the clock steps back', async () => {
    const app = await launchWithReminder();
    await completeQuests(app.store);
    openOnDay(app, -3);
    await flushPromises();

    expect(app.services.reminders.scheduled.time).toEqual(TOMORROW_AT_20);
  });

  test('does not wait for a finished set that is more than 14 days ahead', async () => {
    const app = await launchWithReminder();
    openOnDay(app, 15);
    await completeQuests(app.store);
    openOnDay(app, 0);
    await flushPromises();

    expect(app.services.reminders.scheduled.time).toEqual(TOMORROW_AT_20);
  });

  test('stays at 20:00 across the end of daylight saving time', async () => {
    jest.setSystemTime(new Date('2026-10-24T21:00:00+02:00'));
    const { services } = await launchWithReminder();

    expect(services.reminders.scheduled.time).toEqual(new Date('2026-10-25T20:00:00+01:00'));
  });

  test('moves to 20:00 in Tokyo after a cold start there', async () => {
    const app = await launchWithReminder();
    setTimeZone('Asia/Tokyo');
    const { services } = await restartStore(app);

    expect(services.reminders.scheduled.time).toEqual(new Date('2026-10-14T20:00:00+09:00'));
  });

  test('moves to tomorrow when changed to a time that has passed', async () => {
    const { store, services } = await launchWithReminder();
    await dispatchAndFlush(store, settingsChanged({ reminderTime: '08:15' }));

    expect(services.reminders.scheduled.time).toEqual(new Date('2026-10-15T08:15:00+02:00'));
  });

  test('is cancelled when turned off', async () => {
    const { store, services } = await launchWithReminder();
    await dispatchAndFlush(store, settingsChanged({ reminderEnabled: false }));

    expect(services.reminders.scheduled).toBeNull();
  });

  test('shows an error if scheduling fails', async () => {
    const { store, services } = await launchWithReminder();
    services.reminders.schedule.mockRejectedValueOnce(new Error('Injected scheduling failure'));
    await dispatchAndFlush(store, settingsChanged({ reminderTime: '21:00' }));

    expect(store.getState().feedback.toast.message).toMatch(/reminder couldn’t be set/);
  });

  test('shows an error if cancelling fails', async () => {
    const { store, services } = await launchWithReminder();
    services.reminders.cancel.mockRejectedValueOnce(new Error('Injected cancellation failure'));
    await dispatchAndFlush(store, settingsChanged({ reminderEnabled: false }));

    expect(store.getState().feedback.toast.message).toMatch(/reminder may still arrive/);
  });

  test('stays on if the permission cannot be read', async () => {
    const { store, services } = await launchWithReminder();
    services.reminders.permission.mockRejectedValueOnce(new Error('Injected permission failure'));
    await dispatchAndFlush(store, activateApp());

    expect(store.getState().profile.reminderEnabled).toBe(true);
  });
});

test('a failed cancellation shows no error if the reminder was already off', async () => {
  const { store, services } = await launchStore();
  services.reminders.cancel.mockRejectedValueOnce(new Error('Injected cancellation failure'));
  await dispatchAndFlush(store, activateApp());

  expect(store.getState().feedback.toast).toBeNull();
});

test('a permission request that rejects counts as denied', async () => {
  const { store, services } = await launchStore();
  services.reminders.requestPermission.mockRejectedValueOnce(new Error('Injected prompt failure'));

  expect(await store.dispatch(requestReminderPermission())).toBe(false);
});

describe('permission revoked in the system settings', () => {
  async function revokeAndActivate() {
    const app = await launchWithReminder();
    app.services.reminders.permissionResult = 'denied';
    await dispatchAndFlush(app.store, activateApp());
    return app;
  }

  test('turns the reminder off', async () => {
    const app = await revokeAndActivate();

    expect(await readStoredData(app, 'profile')).toMatchObject({ reminderEnabled: false });
    expect(app.services.reminders.scheduled).toBeNull();
  });

  test('shows the banner without prompting', async () => {
    const { store, services } = await revokeAndActivate();

    expect(store.getState().reminders.isPermissionBannerVisible).toBe(true);
    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('is detected at a cold start', async () => {
    const { store } = await launchWithReminder({
      configureServices({ reminders }) {
        reminders.permissionResult = 'denied';
      },
    });

    expect(store.getState().profile.reminderEnabled).toBe(false);
  });

  test('stops showing the banner once permission is granted again', async () => {
    const { store, services } = await revokeAndActivate();
    services.reminders.permissionResult = 'granted';
    await dispatchAndFlush(store, activateApp());

    expect(store.getState().reminders.isPermissionBannerVisible).toBe(false);
  });
});
