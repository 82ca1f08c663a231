import * as dayTransition from '../../src/rules/dayTransition';
import { launchRunningTimer } from '../support/pomodoro';
import { createProfileRecord } from '../support/records';
import { launchStore, restartStore } from '../support/store';

test('a launch checks the day once', async () => {
  const applyDeviceDateSpy = jest.spyOn(dayTransition, 'applyDeviceDate');
  await launchStore();

  expect(applyDeviceDateSpy).toHaveBeenCalledTimes(1);
});

test('a launch sets the alert of a running block once', async () => {
  const { services } = await restartStore(await launchRunningTimer());

  expect(services.timerAlert.set).toHaveBeenCalledTimes(1);
});

test('a launch sets that alert without prompting for permission', async () => {
  const { services } = await restartStore(await launchRunningTimer());

  expect(services.timerAlert.set.mock.lastCall[2]).toEqual({ canPrompt: false });
});

test('a second launch on the same day schedules the reminder once', async () => {
  const profile = createProfileRecord({ reminderEnabled: true, reminderTime: '20:00' });
  const { services } = await restartStore(await launchStore({ records: { profile } }));

  expect(services.reminders.schedule).toHaveBeenCalledTimes(1);
});
