import { selectEntriesNewestFirst } from '../../src/store/diary/selectors';
import { entryDeleted } from '../../src/store/diary/slice';
import { getInitialValues, saveEntry, updateDraft } from '../../src/store/diary/thunks';
import { createDiaryRecord } from '../support/records';
import { launchStore, restartStore } from '../support/store';

const ENTRY = createDiaryRecord();

function launchWithEntry() {
  return launchStore({ records: { diaryEntries: [ENTRY] } });
}

function editDraft({ store }, entryId, changes) {
  const draft = { ...store.dispatch(getInitialValues(entryId)), ...changes };
  store.dispatch(updateDraft(draft));
  return draft;
}

test('a draft with invalid values survives a kill as typed', async () => {
  const app = await launchStore();
  const draft = editDraft(app, undefined, { thought: 'x'.repeat(2001), intensityBefore: '1o1' });
  const { store } = await restartStore(app);

  expect(store.dispatch(getInitialValues())).toEqual(draft);
});

test('a new entry does not open with the draft of an edit', async () => {
  const app = await launchWithEntry();
  editDraft(app, ENTRY.id, { thought: 'Edited' });

  expect(app.store.dispatch(getInitialValues()).thought).toBe('');
});

test('the draft of an edit leaves the entry unchanged', async () => {
  const app = await launchWithEntry();
  editDraft(app, ENTRY.id, { thought: 'Edited' });

  expect(app.store.getState().diaryEntries).toMatchObject([ENTRY]);
});

test('typing the saved text again removes the draft', async () => {
  const app = await launchWithEntry();
  editDraft(app, ENTRY.id, { thought: 'Edited' });
  editDraft(app, ENTRY.id, { thought: ENTRY.thought });

  expect(app.store.getState().diaryDrafts).toEqual([]);
});

test('saving removes the draft', async () => {
  const app = await launchStore();
  app.store.dispatch(saveEntry(editDraft(app, undefined, { thought: 'New' })));

  expect(app.store.getState().diaryDrafts).toEqual([]);
});

test('an edited entry keeps its id and creation time', async () => {
  const app = await launchWithEntry();
  app.store.dispatch(saveEntry(editDraft(app, ENTRY.id, { thought: 'Edited' })));

  expect(app.store.getState().diaryEntries).toMatchObject([{ ...ENTRY, thought: 'Edited' }]);
});

test('deleting an entry deletes its draft and no other', async () => {
  const app = await launchWithEntry();
  editDraft(app, ENTRY.id, { thought: 'Edited' });
  const newDraft = editDraft(app, undefined, { thought: 'New' });
  app.store.dispatch(entryDeleted({ id: ENTRY.id }));
  const { store } = await restartStore(app);

  expect(store.getState()).toMatchObject({ diaryEntries: [], diaryDrafts: [newDraft] });
});

test('entries are listed newest first', async () => {
  const app = await launchWithEntry();
  app.store.dispatch(saveEntry(editDraft(app, undefined, { thought: 'New' })));

  expect(selectEntriesNewestFirst(app.store.getState())).toMatchObject([{ thought: 'New' }, ENTRY]);
});

test('an entry with only zero-width characters is not saved', async () => {
  const app = await launchStore();
  app.store.dispatch(saveEntry(editDraft(app, undefined, { thought: '\u200b' })));

  expect(app.store.getState().diaryEntries).toEqual([]);
});
