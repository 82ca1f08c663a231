import { screen } from '@testing-library/react-native';
import { advanceTime, pressTestId, renderApp, tapAtPosition } from '../support/app';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createQuestRecord } from '../support/records';

function renderOnboarding() {
  return renderApp({ storage: createMemoryStorage() });
}

test('a second tap near the first is ignored', async () => {
  await renderOnboarding();
  await tapAtPosition('onboarding-next', { pageX: 100, pageY: 700 });
  await tapAtPosition('onboarding-next', { pageX: 110, pageY: 695 });

  expect(screen.getByText(/Help for hard/)).toBeOnTheScreen();
});

test('a second tap at another position is accepted', async () => {
  await renderOnboarding();
  await tapAtPosition('onboarding-next', { pageX: 100, pageY: 700 });
  await tapAtPosition('onboarding-next', { pageX: 150, pageY: 700 });

  expect(screen.getByText('Grow in private')).toBeOnTheScreen();
});

test('a second tap after the timeout is accepted', async () => {
  await renderOnboarding();
  await tapAtPosition('onboarding-next');
  await advanceTime(200);
  await tapAtPosition('onboarding-next');

  expect(screen.getByText('Grow in private')).toBeOnTheScreen();
});

test('a repeatable control accepts every tap', async () => {
  const dailyQuests = [createQuestRecord({ date: '2026-07-01', status: 'done' })];
  await renderApp({ records: { dailyQuests } });
  await pressTestId('tab-progress');
  await tapAtPosition('previous-month');
  await tapAtPosition('previous-month');

  expect(screen.getByText('August 2026')).toBeOnTheScreen();
});
