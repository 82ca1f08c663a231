import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { pressElement, pressTestId, renderApp, restartApp, setSwitchValue } from '../support/app';

async function openPreferencesStep(options = {}) {
  const app = await renderApp({ storage: createMemoryStorage(), ...options });
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await pressTestId('onboarding-next');
  }
  return app;
}

test('default onboarding leads to one pending quest per category', async () => {
  await openPreferencesStep();
  await pressTestId('onboarding-next');

  const cards = screen.getAllByTestId('quest-card');
  expect(cards).toHaveLength(4);
  ['Physical', 'Mental', 'Emotional', 'Spiritual'].forEach((category, index) => {
    expect(cards[index]).toHaveTextContent(new RegExp(`${category} · \\d+ min\\+`));
  });
});

test('a new user starts at level 1 with 0 XP', async () => {
  await openPreferencesStep();
  await pressTestId('onboarding-next');

  expect(screen.getByTestId('level')).toHaveTextContent('Level 1');
  expect(screen.getByTestId('level-xp')).toHaveTextContent('0 / 100 XP to level 2');
});

test('the chosen count and focus shape the first set', async () => {
  await openPreferencesStep();
  await pressElement(screen.getByRole('radio', { name: '3 quests' }));
  await pressElement(screen.getByRole('radio', { name: 'Spiritual' }));
  await pressTestId('onboarding-next');

  const cards = screen.getAllByTestId('quest-card');
  expect(cards).toHaveLength(3);
  expect(cards[0]).toHaveTextContent(/Spiritual/);
});

test('the last intro card says that everything stays on the phone', async () => {
  await openPreferencesStep();
  await pressTestId('back');

  expect(screen.getByText(/stays on this phone/)).toBeOnTheScreen();
});

test('a chosen reminder time is scheduled', async () => {
  const { services } = await openPreferencesStep();
  await setSwitchValue('reminder-switch', true);
  fireEvent.changeText(screen.getByLabelText('Reminder time'), '18:30');
  await pressTestId('onboarding-next');

  expect(services.reminders.scheduled.time).toEqual(new Date('2026-10-14T18:30:00+02:00'));
});

test('denied permission leaves the reminder off and shows a banner', async () => {
  const { services } = await openPreferencesStep();
  services.reminders.permissionResult = 'denied';
  await setSwitchValue('reminder-switch', true);

  expect(screen.getByTestId('reminder-switch')).not.toBeChecked();
  expect(screen.getByTestId('banner')).toHaveTextContent(/Notifications are turned off/);
});

test('onboarding is not shown again after a restart', async () => {
  const app = await openPreferencesStep();
  await pressTestId('onboarding-next');
  await restartApp(app);

  expect(screen.getAllByTestId('quest-card')).toHaveLength(4);
});

test('the Back button of Android returns to the previous step', async () => {
  const platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openPreferencesStep();
  const [, backListener] = addListenerSpy.mock.lastCall;
  await act(async () => backListener());
  platformReplacement.restore();

  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});
