import { act, fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { activateApp } from '../../src/store/lifecycle';
import { darkColors } from '../../src/theme/colors';
import {
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  restartApp,
  setSwitchValue,
} from '../support/app';
import { readStoredData } from '../support/store';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressTestId('settings');
  return app;
}

async function enableReminderWithoutPermission() {
  const app = await openSettings();
  app.services.reminders.permissionResult = 'denied';
  await setSwitchValue('reminder-switch', true);
  return app;
}

async function chooseThreeQuestsAndSpiritualFocus() {
  await pressElement(screen.getByRole('radio', { name: '3 quests' }));
  await pressButton('Focus, Balanced');
  const nativeEvent = { newValue: 'spiritual', newIndex: 4 };
  await act(async () => fireEvent(screen.getByTestId('focus-picker'), 'change', { nativeEvent }));
  await pressButton('Done');
}

test('turning the reminder on schedules it for 20:00', async () => {
  const { services } = await openSettings();
  await setSwitchValue('reminder-switch', true);

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  expect(services.reminders.scheduled.time).toEqual(new Date('2026-10-14T20:00:00+02:00'));
});

test('denied permission reverts the reminder switch and shows a banner', async () => {
  await enableReminderWithoutPermission();

  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
  expect(screen.getByTestId('banner')).toHaveTextContent(/Notifications are turned off/);
});

test('the permission banner opens the system settings', async () => {
  const { services } = await enableReminderWithoutPermission();
  await pressButton('Open phone settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a new count and focus leave today’s quests unchanged, as the note says', async () => {
  const app = await openSettings();
  const initialQuests = app.store.getState().dailyQuests;
  await chooseThreeQuestsAndSpiritualFocus();
  expect(screen.getByText(/applies from the next day/)).toBeOnTheScreen();
  const { store } = await restartApp(app);

  expect(store.getState().dailyQuests).toEqual(initialQuests);
});

test('a new count and focus apply on the next day', async () => {
  const app = await openSettings();
  await chooseThreeQuestsAndSpiritualFocus();
  await pressTestId('back');
  jest.setSystemTime(new Date('2026-10-15T08:00:00+02:00'));
  await act(async () => app.store.dispatch(activateApp()));

  const cards = screen.getAllByTestId('quest-card');
  expect(cards).toHaveLength(3);
  expect(cards[0]).toHaveTextContent(/Spiritual/);
});

test('the voice volume is stored as a fraction', async () => {
  const app = await openSettings();
  await act(async () => fireEvent(screen.getByTestId('voice-volume'), 'valueChange', 35));

  expect(await readStoredData(app, 'profile')).toMatchObject({ volume: 0.35 });
});

test('a build without recordings says that guides run as captions', async () => {
  await openSettings({
    configureServices: services => Object.assign(services, { audioSources: {} }),
  });

  expect(screen.getByText(/no voice recordings, so guides run as captions/)).toBeOnTheScreen();
  expect(screen.getByTestId('voice-volume')).toBeOnTheScreen();
});

test('a build with recordings omits the captions notice', async () => {
  await openSettings();

  expect(screen.queryByText(/no voice recordings/)).toBeNull();
});

test('turning vibration off stops haptics', async () => {
  const { services } = await openSettings();
  await setSwitchValue('vibration-switch', false);
  await pressTestId('back');
  await pressTestId('quest-card');
  await pressTestId('mark-done');

  expect(services.haptics.trigger).not.toHaveBeenCalled();
});

test('choosing Dark applies the dark theme', async () => {
  await openSettings();
  await pressElement(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Settings')).toHaveStyle({ color: darkColors.text });
});

test('About shows the version in package.json', async () => {
  await openSettings();

  expect(screen.getByTestId('version')).toHaveTextContent(version, { exact: false });
});

test('About states the origin and limits of the content', async () => {
  await openSettings();

  expect(screen.getByText(/written by an AI model.*no clinician.*no diagnosis/)).toBeOnTheScreen();
});

test('Privacy states where data is kept and what protects it', async () => {
  await openSettings();
  await pressButton('Privacy');

  expect(screen.getByText('Nothing leaves this phone')).toBeOnTheScreen();
  expect(screen.getByText(/out of backups, so a new phone starts empty/)).toBeOnTheScreen();
  expect(screen.getByText('Protected only by your phone’s lock')).toBeOnTheScreen();
});

test('a licence opens to its text', async () => {
  await openSettings();
  await pressButton('Licences');
  await pressButton('Pretendard Std, OFL-1.1');

  expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
});
