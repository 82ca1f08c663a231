import { createNotificationPermissions } from '../../../src/services/device/notifications/permissions';
import { createReminderScheduler } from '../../../src/services/device/notifications/reminders';
import { createTimerAlert } from '../../../src/services/device/notifications/timerAlert';
import { NOW } from '../../support/records';
import { createFakeNotifee } from './fakeNotifee';

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: NOW });
});

/** The real adapters of one app launch. */
export function createNotificationServices(library) {
  const permissions = createNotificationPermissions(library);
  return {
    reminders: createReminderScheduler(library, permissions),
    timerAlert: createTimerAlert(library, permissions),
  };
}

export function createNotificationFixture(platform, systemOverrides = {}) {
  const fake = createFakeNotifee(platform);
  Object.assign(fake.system, systemOverrides);
  return { ...fake, ...createNotificationServices(fake.library) };
}
