import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressTestId,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { createDiaryRecord } from '../support/records';
import { readStoredData } from '../support/store';

const THREE_FIELDS = { situation: 'Late train', thought: 'I’ll be sacked', emotion: 'Anxious' };

async function navigateToDiary() {
  await pressTestId('tab-techniques');
  await pressTestId('open-diary');
}

async function openDiary(diaryEntries = []) {
  const app = await renderApp({ records: { diaryEntries } });
  await navigateToDiary();
  return app;
}

async function writeNewEntry(fields) {
  const app = await openDiary();
  await pressTestId('diary-new');
  for (const [name, text] of Object.entries(fields)) {
    await typeText(`diary-${name}`, text);
  }
  return app;
}

async function editThought(text) {
  await openDiary([createDiaryRecord()]);
  await pressTestId('diary-row');
  await typeText('diary-thought', text);
}

function expectFields(fields) {
  for (const [name, text] of Object.entries(fields)) {
    expect(screen.getByTestId(`diary-${name}`)).toHaveDisplayValue(text);
  }
}

test('an entry from 80 to 40 is listed, and deleting it brings back the empty state', async () => {
  await writeNewEntry({ ...THREE_FIELDS, intensityBefore: '80', intensityAfter: '40' });
  await pressTestId('diary-save');
  expect(screen.getByTestId('diary-row')).toHaveTextContent(/80 → 40/);

  await pressTestId('diary-row');
  await pressTestId('diary-delete');
  await pressTestId('confirm');
  expect(screen.queryByTestId('diary-row')).toBeNull();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('cancelling the delete question keeps the entry', async () => {
  await openDiary([createDiaryRecord()]);
  await pressTestId('diary-row');
  await pressTestId('diary-delete');
  await pressButton('Cancel');
  await pressTestId('back');

  expect(screen.getByTestId('diary-row')).toBeOnTheScreen();
});

test('a double tap on Save adds one entry and goes back once', async () => {
  await writeNewEntry(THREE_FIELDS);
  const saveButton = screen.getByTestId('diary-save');
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(0);

  expect(screen.getAllByTestId('diary-row')).toHaveLength(1);
});

test('an edited thought is shown as typed, not as markup', async () => {
  await editThought('# hi <b>');
  await pressTestId('diary-save');

  expect(screen.getByText('# hi <b>')).toBeOnTheScreen();
});

test('a field can be emptied', async () => {
  await editThought('');
  await pressTestId('diary-save');

  expect(screen.getByTestId('diary-row')).toHaveTextContent(/A meeting was moved/);
});

test('saving an empty form asks for a situation or a thought', async () => {
  await writeNewEntry({});
  await pressTestId('diary-save');

  expect(screen.getByText(/^Write a situation or a thought/)).toBeOnTheScreen();
});

test.each([
  ['intensityAfter', '101', 'Enter a whole number from 0 to 100.'],
  ['evidenceFor', 'x'.repeat(2001), 'Keep this to 2000 characters or fewer (1 too many).'],
])('%s past its limit is refused and stays in the field', async (name, text, expectedMessage) => {
  await writeNewEntry({ thought: 'I always fail', [name]: text });
  await pressTestId('diary-save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expectFields({ [name]: text });
});

test('a refused save names the invalid field in a toast', async () => {
  await writeNewEntry({ thought: 'I always fail', intensityAfter: '' });
  await pressTestId('diary-save');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Intensity after: Enter a whole number/);
});

test('intensity after follows intensity before until it is edited', async () => {
  await writeNewEntry({ intensityBefore: '80' });
  expectFields({ intensityAfter: '80' });

  await typeText('diary-intensityAfter', '40');
  await typeText('diary-intensityBefore', '90');
  expectFields({ intensityAfter: '40' });
});

test('the slider fills in the typed intensity', async () => {
  await writeNewEntry({});
  fireEvent(screen.getByTestId('diary-intensityBefore-slider'), 'valueChange', 72);

  expectFields({ intensityBefore: '72' });
});

test('a keystroke re-renders only its own field', async () => {
  await writeNewEntry(THREE_FIELDS);
  const listProps = () => screen.getAllByTestId(/^diary-/).map(element => element.props);
  const previousProps = listProps();
  await typeText('diary-thought', 'I’ll be sacked!');

  const changedProps = listProps().filter(props => !previousProps.includes(props));
  expect(changedProps.map(props => props.testID)).toEqual(['diary-thought']);
});

test('a draft returns after Back', async () => {
  await writeNewEntry(THREE_FIELDS);
  await pressTestId('back');
  await pressButton(/A draft is waiting/);

  expectFields(THREE_FIELDS);
});

test('a draft returns after a kill', async () => {
  await restartApp(await writeNewEntry(THREE_FIELDS));
  await navigateToDiary();
  await pressTestId('diary-new');

  expectFields(THREE_FIELDS);
});

test('an untouched form leaves no draft', async () => {
  await writeNewEntry({});
  await pressTestId('back');

  expect(screen.queryByTestId('diary-draft')).toBeNull();
});

test('discarding a draft clears the form and the stored draft', async () => {
  const app = await writeNewEntry({ ...THREE_FIELDS, intensityAfter: '10' });
  await pressTestId('diary-discard');
  await pressTestId('confirm');

  expectFields({ situation: '', thought: '', emotion: '', intensityAfter: '50' });
  expect(await readStoredData(app, 'diaryDrafts')).toEqual([]);
});

test('the list marks an entry with unsaved changes', async () => {
  await editThought('Edited');
  await pressTestId('back');

  expect(screen.getByTestId('diary-row')).toHaveTextContent(/Unsaved changes/);
});

test('discarding an edit restores the saved text', async () => {
  await editThought('Edited');
  await pressTestId('diary-discard');
  await pressTestId('confirm');

  expectFields({ thought: 'They want me out' });
});

test('changing thinking traps keeps an unknown id', async () => {
  const app = await openDiary([createDiaryRecord({ thinkingTraps: ['unknown', 'filtering'] })]);
  await pressTestId('diary-row');
  await pressTestId('diary-traps');
  await pressTestId('diary-trap-filtering');
  await pressTestId('diary-trap-mind-reading');
  await pressTestId('diary-save');

  expect(await readStoredData(app, 'diaryEntries')).toMatchObject([
    { thinkingTraps: ['unknown', 'mind-reading'] },
  ]);
});

test('search narrows the list', async () => {
  await openDiary([createDiaryRecord(), createDiaryRecord({ id: 'entry-2', emotion: 'Hurt' })]);
  await typeText('diary-search', ' HURT ');

  expect(screen.getByTestId('diary-row')).toHaveTextContent(/Hurt/);
});

test('a search does not hide an entry that was just added', async () => {
  await openDiary([createDiaryRecord()]);
  await typeText('diary-search', 'no such words');
  await pressTestId('diary-new');
  await typeText('diary-thought', 'New thought');
  await pressTestId('diary-save');

  expect(screen.getAllByTestId('diary-row')[0]).toHaveTextContent(/New thought/);
});

test('a diary of 3,000 entries mounts only a few rows', async () => {
  await openDiary(
    Array.from({ length: 3000 }, (_, index) => createDiaryRecord({ id: `entry-${index}` })),
  );

  expect(screen.getAllByTestId('diary-row').length).toBeLessThan(20);
});
