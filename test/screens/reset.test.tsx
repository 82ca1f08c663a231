import { screen } from '@testing-library/react-native';
import { pressButton, pressTestId, renderApp } from '../support/app';
import {
  createDiaryRecord,
  createDoneQuestRecords,
  createProfileRecord,
  createSessionRecord,
  createTaskRecord,
} from '../support/records';

/** Opens Settings from Progress, so that screens that need a Profile are mounted during the reset. */
async function openResetDialog() {
  const app = await renderApp({
    records: {
      profile: createProfileRecord({ totalXp: 65, reminderEnabled: true, reminderTime: '20:00' }),
      dailyQuests: createDoneQuestRecords(3),
      techniqueSessions: [createSessionRecord()],
      diaryEntries: [createDiaryRecord(), createDiaryRecord({ id: 'entry-2' })],
      taskItems: [createTaskRecord()],
    },
  });
  await pressTestId('tab-progress');
  await pressButton('Settings');
  await pressTestId('reset');
  return app;
}

test('the dialog counts the diary entries and board tasks', async () => {
  await openResetDialog();

  expect(screen.getByText('2 diary entries')).toBeOnTheScreen();
  expect(screen.getByText('1 board task')).toBeOnTheScreen();
});

test('cancelling deletes nothing', async () => {
  const { storage } = await openResetDialog();
  const initialValues = new Map(storage.values);
  await pressButton('Cancel');

  expect(storage.values).toEqual(initialValues);
});

test('confirming empties the storage', async () => {
  const { storage } = await openResetDialog();
  await pressTestId('confirm');

  expect([...storage.values.keys()]).toEqual([]);
});

test('confirming cancels the reminder', async () => {
  const { services } = await openResetDialog();
  expect(services.reminders.scheduled).not.toBeNull();
  await pressTestId('confirm');

  expect(services.reminders.scheduled).toBeNull();
});

test('confirming returns to the start of Onboarding', async () => {
  await openResetDialog();
  await pressTestId('confirm');

  expect(screen.getByText('Welcome to Fourleaf')).toBeOnTheScreen();
});

test('a failed reset is reported', async () => {
  const { storage } = await openResetDialog();
  storage.shouldFail = operation => operation === 'remove';
  await pressTestId('confirm');

  expect(screen.getByTestId('toast')).toHaveTextContent(/couldn’t be deleted/);
});
