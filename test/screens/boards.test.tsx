import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { createTaskRecord } from '../support/records';

const CARD = createTaskRecord({ title: 'Call Sam' });
const MATRIX_TASK = { ...CARD, board: 'matrix', quadrant: 1, column: null };
const OVERLONG_TITLE = '🌱'.repeat(121);

async function navigateToBoard(boardName) {
  await pressTestId('tab-techniques');
  await pressTestId(`open-${boardName}`);
}

async function openBoard(boardName, taskItems = []) {
  const app = await renderApp({ records: { taskItems } });
  await navigateToBoard(boardName);
  return app;
}

async function typeNewTitle(text) {
  await pressTestId('task-add');
  await typeText('task-title', text);
}

async function editCardTitle(text) {
  const app = await openBoard('kanban', [CARD]);
  await pressTestId('task-card');
  await typeText('task-title', text);
  return app;
}

function listTitles(laneId) {
  return within(screen.getByTestId(`column-${laneId}`))
    .queryAllByTestId('task-card')
    .map(card => card.props.accessibilityLabel);
}

test('a card added and moved to Done is there after a restart', async () => {
  const app = await openBoard('kanban');
  await typeNewTitle('Call Sam');
  await pressTestId('task-save');
  await pressTestId('task-card');
  await pressTestId('move-done');
  await restartApp(app);
  await navigateToBoard('kanban');

  expect(listTitles('done')).toEqual(['Call Sam']);
});

test('a board of 500 cards renders only a few', async () => {
  await openBoard(
    'kanban',
    Array.from({ length: 500 }, (_, index) => ({ ...CARD, id: `task-${index}` })),
  );

  expect(listTitles('todo').length).toBeLessThan(30);
});

describe('adding', () => {
  test('a title is shown as typed, not as markup', async () => {
    await openBoard('kanban');
    await typeNewTitle('# hi <b>');
    await pressTestId('task-save');

    expect(screen.getByTestId('task-card')).toHaveTextContent('# hi <b>');
  });

  test.each([
    ['a blank title', '   ', 'Enter a title of 1 to 120 characters.'],
    ['an overlong title', OVERLONG_TITLE, 'Keep this to 120 characters or fewer (1 too many).'],
  ])('%s is refused and stays in the field', async (_description, text, expectedMessage) => {
    await openBoard('kanban');
    await typeNewTitle(text);
    await pressTestId('task-save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByTestId('task-title').props.value).toBe(text);
  });

  test('a double tap on Add adds one card', async () => {
    await openBoard('kanban');
    await typeNewTitle('Call Sam');
    await act(async () => fireEvent.press(screen.getByTestId('task-save')));
    await pressTestId('task-save');

    expect(listTitles('todo')).toEqual(['Call Sam']);
  });

  test('an unsaved title returns when the sheet is reopened', async () => {
    await openBoard('kanban');
    await typeNewTitle('Call S');
    await pressButton('Close');
    await pressTestId('task-add');

    expect(screen.getByTestId('task-title')).toHaveDisplayValue('Call S');
  });

  test('an unsaved title returns after leaving the board', async () => {
    await openBoard('kanban');
    await typeNewTitle('Call S');
    await pressButton('Close');
    await pressTestId('back');
    await navigateToBoard('kanban');
    await pressTestId('task-add');

    expect(screen.getByTestId('task-title')).toHaveDisplayValue('Call S');
  });

  test('the field is empty for the next card', async () => {
    await openBoard('kanban');
    await typeNewTitle('Call Sam');
    await pressTestId('task-save');
    await pressTestId('task-add');

    expect(screen.getByTestId('task-title')).toHaveDisplayValue('');
  });
});

describe('editing', () => {
  test('closing the sheet saves the edited title', async () => {
    await editCardTitle('Call Alex');
    await pressButton('Close');

    expect(listTitles('todo')).toEqual(['Call Alex']);
  });

  test('moving saves the edited title', async () => {
    await editCardTitle('Call Alex');
    await pressTestId('move-doing');

    expect(listTitles('doing')).toEqual(['Call Alex']);
  });

  test('an overlong edit returns when the card is reopened', async () => {
    await editCardTitle(OVERLONG_TITLE);
    await pressButton('Close');
    expect(screen.getByTestId('toast')).toHaveTextContent(/isn’t saved yet/);
    await pressTestId('task-card');

    expect(screen.getByTestId('task-title')).toHaveDisplayValue(OVERLONG_TITLE);
  });

  test('an overlong edit returns after a kill', async () => {
    await restartApp(await editCardTitle(OVERLONG_TITLE));
    await navigateToBoard('kanban');
    await pressTestId('task-card');

    expect(screen.getByTestId('task-title')).toHaveDisplayValue(OVERLONG_TITLE);
  });

  test('a deleted card comes back from the toast with its edited title', async () => {
    await editCardTitle('Call Alex');
    await pressTestId('task-delete');
    expect(listTitles('todo')).toEqual([]);
    await pressButton(/Undo/);

    expect(listTitles('todo')).toEqual(['Call Alex']);
  });
});

describe('the matrix', () => {
  test('a task is added to the chosen quadrant', async () => {
    await openBoard('matrix');
    await typeNewTitle('Call Sam');
    await pressElement(screen.getByRole('radio', { name: 'Delegate' }));
    await pressTestId('task-save');

    expect(listTitles(3)).toEqual(['Call Sam']);
  });

  test('a move is announced to the screen reader', async () => {
    await openBoard('matrix', [MATRIX_TASK]);
    await pressTestId('task-card');
    await pressTestId('move-4');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Moved to the top of Let go',
    );
  });

  test('Clear done removes a ticked task', async () => {
    await openBoard('matrix', [MATRIX_TASK]);
    await pressElement(screen.getByRole('checkbox', { name: 'Complete: Call Sam' }));
    await pressButton('Clear done');

    expect(listTitles(1)).toEqual([]);
  });
});
