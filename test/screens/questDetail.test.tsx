import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  pressButton,
  pressTestId,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { createQuestRecord } from '../support/records';

async function openQuest() {
  const app = await renderApp({ records: { dailyQuests: [createQuestRecord()] } });
  await pressTestId('quest-card');
  return app;
}

async function completeAndReopen(note) {
  await typeText('quest-note', note);
  await pressTestId('mark-done');
  await pressTestId('quest-card');
}

test('a note is shown as typed, not as markup', async () => {
  await openQuest();
  await completeAndReopen('# hi <b>');

  expect(screen.getByText('# hi <b>')).toBeOnTheScreen();
});

test('a note of 500 emoji is accepted', async () => {
  await openQuest();
  await completeAndReopen(` ${'🌱'.repeat(500)} `);

  expect(screen.getByText('🌱'.repeat(500))).toBeOnTheScreen();
});

test('a note of 501 emoji is refused and stays in the field', async () => {
  await openQuest();
  await typeText('quest-note', '🌱'.repeat(501));
  await pressTestId('mark-done');

  expect(screen.getByText('Keep this to 500 characters or fewer (1 too many).')).toBeOnTheScreen();
  expect(screen.getByTestId('quest-note')).toHaveDisplayValue('🌱'.repeat(501));
});

test('an unfinished note survives Back', async () => {
  await openQuest();
  await typeText('quest-note', 'Half a thought');
  await pressTestId('back');
  await pressTestId('quest-card');

  expect(screen.getByTestId('quest-note')).toHaveDisplayValue('Half a thought');
});

test('an unfinished note survives a kill', async () => {
  const app = await openQuest();
  await typeText('quest-note', 'Half a thought');
  await advanceTime(1000);
  await restartApp(app);
  await pressTestId('quest-card');

  expect(screen.getByTestId('quest-note')).toHaveDisplayValue('Half a thought');
});

test('Undo takes back the XP', async () => {
  await openQuest();
  await completeAndReopen('');
  await pressTestId('undo');
  await pressTestId('back');

  expect(screen.getByTestId('level-xp')).toHaveTextContent('0 / 100 XP to level 2');
});

test('Undo is announced to a screen reader', async () => {
  await openQuest();
  await completeAndReopen('');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressTestId('undo');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Marked as not done');
});

test('the character counter has a spoken label', async () => {
  await openQuest();
  await typeText('quest-note', 'Calm');

  expect(screen.getByLabelText('4 of 500 characters')).toHaveTextContent('4 / 500');
});

test('Undo keeps the note', async () => {
  await openQuest();
  await completeAndReopen('Felt good');
  await pressTestId('undo');

  expect(screen.getByTestId('quest-note')).toHaveDisplayValue('Felt good');
});

test('Mark done after 01:00 on the next day says that the day has ended', async () => {
  await openQuest();
  jest.setSystemTime(new Date('2026-10-15T01:00:00+02:00'));
  await pressTestId('mark-done');

  expect(screen.getByTestId('toast')).toHaveTextContent(/day has ended/);
});

test('the answer to a puzzle is hidden until it is requested', async () => {
  const puzzleQuest = createQuestRecord({ templateId: 'find-the-linking-word' });
  await renderApp({ records: { dailyQuests: [puzzleQuest] } });
  await pressTestId('quest-card');
  expect(screen.queryByText(/cheese, bow and fire/)).toBeNull();

  await pressButton('Reveal the answer');
  expect(screen.getByText(/cheese, bow and fire/)).toBeOnTheScreen();
});
