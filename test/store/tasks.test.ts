import { selectLaneTasks } from '../../src/store/tasks/selectors';
import {
  addTask,
  clearDoneTasks,
  deleteTask,
  moveTask,
  renameTask,
  setTaskDone,
} from '../../src/store/tasks/thunks';
import { createTaskRecord } from '../support/records';
import { launchStore, restartStore } from '../support/store';

function createCard(id, column = 'todo') {
  return createTaskRecord({ id, column, done: column === 'done' });
}

function createMatrixTask(id, done = false) {
  return createTaskRecord({ id, board: 'matrix', quadrant: 1, column: null, done });
}

function launchWithTasks(...taskItems) {
  return launchStore({ records: { taskItems } });
}

function listLaneIds(store, laneId) {
  return selectLaneTasks(store.getState(), laneId).map(task => task.id);
}

function listTitles(store) {
  return store.getState().taskItems.map(task => task.title);
}

function undoFromToast(store) {
  store.dispatch(store.getState().feedback.toast.action.event);
}

describe('titles', () => {
  test.each([
    ['surrounding spaces are trimmed', '  Call Sam ', 'Call Sam'],
    ['pasted lines are joined', 'Call Sam \r\nabout rent', 'Call Sam about rent'],
    ['120 emoji are accepted', ` ${'🌱'.repeat(120)} `, '🌱'.repeat(120)],
  ])('%s', async (_behaviour, text, expectedTitle) => {
    const { store } = await launchWithTasks();
    store.dispatch(addTask('a', text, 'todo'));

    expect(listTitles(store)).toEqual([expectedTitle]);
  });

  describe.each([
    ['a blank title', ' \n '],
    ['a title of zero-width characters', '\u200b \u200d\u2060'],
    ['a title of 121 emoji', '🌱'.repeat(121)],
  ])('%s', (_description, text) => {
    test('adds no task', async () => {
      const { store } = await launchWithTasks();
      store.dispatch(addTask('a', text, 'todo'));

      expect(listTitles(store)).toEqual([]);
    });

    test('does not replace a saved title', async () => {
      const { store } = await launchWithTasks(createTaskRecord({ id: 'a', title: 'Call Sam' }));
      store.dispatch(renameTask('a', text));

      expect(listTitles(store)).toEqual(['Call Sam']);
    });
  });
});

describe('adding and moving', () => {
  test('a new task is first in its lane', async () => {
    const { store } = await launchWithTasks(createMatrixTask('old'));
    store.dispatch(addTask('new', 'Call Sam', 1));

    expect(listLaneIds(store, 1)).toEqual(['new', 'old']);
  });

  test('a moved task is still first in its lane after a restart', async () => {
    const app = await launchWithTasks(createCard('moved'));
    app.store.dispatch(addTask('newer', 'Call Sam', 'doing'));
    app.store.dispatch(moveTask('moved', 'doing'));
    const { store } = await restartStore(app);

    expect(listLaneIds(store, 'doing')).toEqual(['moved', 'newer']);
  });

  test.each([
    ['todo', 'done', true],
    ['done', 'doing', false],
  ])('a card moved from %s to %s has done = %s', async (sourceColumn, column, done) => {
    const { store } = await launchWithTasks(createCard('a', sourceColumn));
    store.dispatch(moveTask('a', column));

    expect(store.getState().taskItems).toMatchObject([{ column, quadrant: null, done }]);
  });

  test('a completed matrix task stays complete in another quadrant', async () => {
    const { store } = await launchWithTasks(createMatrixTask('a'));
    store.dispatch(setTaskDone('a', true));
    store.dispatch(moveTask('a', 3));

    expect(store.getState().taskItems).toMatchObject([{ quadrant: 3, column: null, done: true }]);
  });

  test('a card stored without a column is listed in To do', async () => {
    const { store } = await launchWithTasks(createCard('a', null));

    expect(listLaneIds(store, 'todo')).toEqual(['a']);
  });
});

describe('deleting', () => {
  test('Undo returns a deleted task to its index', async () => {
    const { store } = await launchWithTasks(createCard('a'), createCard('b'), createCard('c'));
    store.dispatch(deleteTask('b'));
    undoFromToast(store);

    expect(listLaneIds(store, 'todo')).toEqual(['c', 'b', 'a']);
  });

  test.each([
    ['kanban', ['open-card', 'open-task', 'done-task']],
    ['matrix', ['open-card', 'done-card', 'open-task']],
  ])('Clear done on the %s removes only its own done tasks', async (boardName, expectedIds) => {
    const { store } = await launchWithTasks(
      createCard('open-card'),
      createCard('done-card', 'done'),
      createMatrixTask('open-task'),
      createMatrixTask('done-task', true),
    );
    store.dispatch(clearDoneTasks(boardName));

    expect(store.getState().taskItems.map(task => task.id)).toEqual(expectedIds);
  });

  test('Undo restores every card after Clear done is tapped twice', async () => {
    const { store } = await launchWithTasks(createCard('a', 'done'), createCard('b', 'done'));
    store.dispatch(clearDoneTasks('kanban'));
    store.dispatch(clearDoneTasks('kanban'));
    undoFromToast(store);

    expect(listLaneIds(store, 'done')).toEqual(['b', 'a']);
  });
});
