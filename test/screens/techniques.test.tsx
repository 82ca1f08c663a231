import { screen } from '@testing-library/react-native';
import { pressElement, pressTestId, renderApp } from '../support/app';

beforeEach(async () => {
  await renderApp();
  await pressTestId('tab-techniques');
});

test('the tab lists all 25 techniques', () => {
  expect(screen.getAllByTestId(/^technique-/)).toHaveLength(25);
});

test('a row shows its purpose and duration', () => {
  expect(screen.getByTestId('technique-muscle-relaxation')).toHaveTextContent(
    /For a tense body15 min/,
  );
});

test('a group chip shows only that group', async () => {
  await pressElement(screen.getByRole('radio', { name: 'Mindfulness' }));

  expect(screen.getAllByTestId(/^technique-/)).toHaveLength(5);
  expect(screen.getByTestId('technique-rain')).toBeOnTheScreen();
});
