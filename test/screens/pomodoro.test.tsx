import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  typeText,
  tapAtPosition,
} from '../support/app';
import { MINUTE_MS } from '../support/pomodoro';

async function openPomodoro(options) {
  const app = await renderApp(options);
  await pressTestId('tab-techniques');
  await pressTestId('open-pomodoro');
  return app;
}

async function startBlock(configureAlert = _timerAlert => {}) {
  const app = await openPomodoro();
  configureAlert(app.services.timerAlert);
  await pressTestId('pomodoro-toggle');
  await advanceTime(3000);
  return app;
}

async function saveWorkLength(text) {
  await pressTestId('pomodoro-lengths');
  await typeText('pomodoro-length-work', text);
  await pressTestId('pomodoro-save');
}

function expectTime(text) {
  expect(screen.getByTestId('pomodoro-time')).toHaveTextContent(text);
}

test('Start counts down from 25:00', async () => {
  await startBlock();

  expectTime('24:57');
});

test('a double tap on Start leaves the timer running', async () => {
  await openPomodoro();
  await tapAtPosition('pomodoro-toggle');
  await tapAtPosition('pomodoro-toggle');
  await advanceTime(3000);

  expectTime('24:57');
});

test('Pause holds the time', async () => {
  await startBlock();
  await pressButton('Pause');
  await advanceTime(5000);

  expectTime('24:57');
});

test('Reset restores the full length', async () => {
  await startBlock();
  await pressButton('Reset');

  expectTime('25:00');
});

test('Reset round clears the finished blocks', async () => {
  const pomodoroTimer = { status: 'idle', phase: 'shortBreak', completedBlockCount: 2 };
  await openPomodoro({ records: { pomodoroTimer } });
  await pressButton('Reset round');

  expect(screen.getByText('0 of 4 blocks done')).toBeOnTheScreen();
});

test('the short break waits after a work block', async () => {
  await startBlock();
  jest.setSystemTime(Date.now() + 25 * MINUTE_MS);
  await advanceTime(5000);

  expectTime('05:00');
});

test('switching to a break mid-block asks first', async () => {
  await startBlock();
  await pressElement(screen.getByRole('radio', { name: 'Long break' }));
  expectTime('24:57');

  await pressTestId('confirm');
  expectTime('15:00');
});

test('a typed length sets the next block', async () => {
  await openPomodoro();
  await saveWorkLength(' 045 ');

  expectTime('45:00');
});

test('a length out of range is refused and stays in the field', async () => {
  await openPomodoro();
  await saveWorkLength('61');

  expect(screen.getByText('Enter a whole number from 5 to 60.')).toBeOnTheScreen();
  expect(screen.getByTestId('pomodoro-length-work')).toHaveDisplayValue('61');
});

test('with notifications denied the timer runs and says that it cannot alert', async () => {
  await startBlock(timerAlert => (timerAlert.result = 'denied'));

  expectTime('24:57');
  expect(screen.getByTestId('banner')).toHaveTextContent(/can’t alert you/);
});

test('an inexact alert offers the alarm setting', async () => {
  const { services } = await startBlock(timerAlert => (timerAlert.result = 'inexact'));
  await pressButton('Allow alarms');

  expect(services.timerAlert.openAlarmSettings).toHaveBeenCalledTimes(1);
});

test('an alert that could not be set can be tried again', async () => {
  const { services } = await startBlock(({ set }) =>
    set.mockRejectedValueOnce(new Error('Injected')),
  );
  await pressButton('Try again');

  expect(services.timerAlert.scheduled).not.toBeNull();
  expect(screen.queryByTestId('banner')).toBeNull();
});
