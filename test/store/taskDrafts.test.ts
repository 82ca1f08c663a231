import { getNewTaskDraftId } from '../../src/rules/tasks';
import {
  addTask,
  deleteTask,
  moveTask,
  renameTask,
  updateTaskDraft,
} from '../../src/store/tasks/thunks';
import { createTaskRecord } from '../support/records';
import { captureKillStates, getRecords, launchFromValues } from '../support/storage';
import { flushPromises, launchStore, restartStore } from '../support/store';

const CARD = createTaskRecord({ title: 'Call Sam' });
const EDIT_DRAFT = { id: CARD.id, title: ` ${'🌱'.repeat(121)}` };
const NEW_CARD_DRAFT = { id: getNewTaskDraftId('kanban'), title: 'Pay rent' };

async function launchWithDraft(draft) {
  const app = await launchStore({ records: { taskItems: [CARD] } });
  app.store.dispatch(updateTaskDraft(draft));
  await flushPromises();
  return app;
}

test('an overlong draft survives a kill as typed, beside the saved title', async () => {
  const app = await restartStore(await launchWithDraft(EDIT_DRAFT));

  expect(getRecords(app)).toMatchObject({ taskItems: [CARD], taskDrafts: [EDIT_DRAFT] });
});

test.each([
  ['saving a new title', renameTask(CARD.id, 'Call Alex')],
  ['saving the same title', renameTask(CARD.id, 'Call\nSam')],
  ['typing the saved title', updateTaskDraft({ id: CARD.id, title: 'Call Sam ' })],
  ['clearing the field', updateTaskDraft({ id: CARD.id, title: ' ' })],
  ['deleting the task', deleteTask(CARD.id)],
])('%s removes the draft of an edit', async (_description, thunk) => {
  const app = await launchWithDraft(EDIT_DRAFT);
  app.store.dispatch(thunk);

  expect(getRecords(app).taskDrafts).toEqual([]);
});

test('moving a task keeps its draft', async () => {
  const app = await launchWithDraft(EDIT_DRAFT);
  app.store.dispatch(moveTask(CARD.id, 'doing'));

  expect(getRecords(app).taskDrafts).toEqual([EDIT_DRAFT]);
});

test('Undo restores the draft of a deleted task', async () => {
  const { store } = await launchWithDraft(EDIT_DRAFT);
  store.dispatch(deleteTask(CARD.id));
  store.dispatch(store.getState().feedback.toast.action.event);

  expect(store.getState().taskDrafts).toEqual([EDIT_DRAFT]);
});

test('adding to the matrix keeps the draft of a new Kanban card', async () => {
  const app = await launchWithDraft(NEW_CARD_DRAFT);
  app.store.dispatch(addTask('task-2', 'Water the plants', 1));

  expect(getRecords(app).taskDrafts).toEqual([NEW_CARD_DRAFT]);
});

test('a kill while adding leaves the title as either a draft or a card', async () => {
  const app = await launchWithDraft(NEW_CARD_DRAFT);
  const killStates = await captureKillStates(app, () =>
    app.store.dispatch(addTask('task-2', NEW_CARD_DRAFT.title, 'todo')),
  );

  for (const values of killStates) {
    const { taskItems, taskDrafts } = getRecords(await launchFromValues(values));
    expect([...taskItems, ...taskDrafts].map(row => row.title)).toEqual(['Call Sam', 'Pay rent']);
  }
});
