import { act, screen } from '@testing-library/react-native';
import { pressButton, pressTestId, renderApp, restartApp } from '../support/app';
import { createProfileRecord, createQuestRecord, YESTERDAY } from '../support/records';
import { failOperation, recoverStorage } from '../support/storage';
import { createSeededStorage } from '../support/store';

let storage;

beforeEach(() => {
  storage = createSeededStorage({
    profile: createProfileRecord({ currentStreak: 8, bestStreak: 8, lastActiveDate: YESTERDAY }),
    dailyQuests: [createQuestRecord()],
  });
});

describe('damaged data', () => {
  beforeEach(() => {
    storage.values.set('fourleaf.dailyQuests', '[{"id":');
  });

  test('shows a banner above a working Today screen', async () => {
    await renderApp({ storage });
    expect(screen.getByTestId('banner')).toHaveTextContent(/damaged.*set aside/);
    expect(screen.getAllByTestId('quest-card')).toHaveLength(4);
  });

  test('has a banner that can be dismissed', async () => {
    await renderApp({ storage });
    await pressButton('Dismiss');
    expect(screen.queryByTestId('banner')).toBeNull();
  });

  test('is not reported again after a restart', async () => {
    await restartApp(await renderApp({ storage }));
    expect(screen.queryByTestId('banner')).toBeNull();
  });
});

test('a failed save shows a banner until a retry succeeds', async () => {
  const app = await renderApp({ storage });
  failOperation(storage, 'set', ['dailyQuests']);
  await pressTestId('quest-card');
  await pressTestId('mark-done');
  expect(screen.getByTestId('banner')).toHaveTextContent(/aren’t saved yet/);
  await act(() => recoverStorage(app));
  expect(screen.queryByTestId('banner')).toBeNull();
});

test('data from a newer version shows a banner that asks for an update', async () => {
  storage.values.set('fourleaf.taskItems', '{"version":2,"data":[]}');
  await renderApp({ storage });
  expect(screen.getByTestId('banner')).toHaveTextContent(/Update the app/);
});

describe('when neither the Profile nor the quests can be read', () => {
  let app;
  beforeEach(async () => {
    failOperation(storage, 'get', ['profile', 'dailyQuests']);
    app = await renderApp({ storage });
  });

  test('Onboarding shows a banner', () => {
    expect(screen.getByTestId('onboarding-next')).toBeOnTheScreen();
    expect(screen.getByTestId('banner')).toHaveTextContent(/couldn’t be read/);
  });

  test('Today returns with the stored streak once the read succeeds', async () => {
    await act(() => recoverStorage(app));
    expect(screen.getByTestId('streak')).toHaveTextContent(/8/);
    expect(screen.queryByTestId('banner')).toBeNull();
  });
});

test('an open quest that the stored set replaces says what happened', async () => {
  failOperation(storage, 'get', ['dailyQuests']);
  const app = await renderApp({ storage });
  await pressTestId('quest-card');
  await act(() => recoverStorage(app));
  expect(screen.getByText('Your saved quests are back')).toBeOnTheScreen();
});
