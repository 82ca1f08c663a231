import { convertToEntry, createEmptyDraft, validateDraft } from '../../src/rules/diaryDrafts';

const CREATED_AT = '2026-10-14T08:00:00.000Z';

function createDraft(overrides = {}) {
  return { ...createEmptyDraft('entry-1'), thought: 'I always fail', ...overrides };
}

function createEntry(overrides) {
  return convertToEntry(createDraft(overrides), CREATED_AT);
}

test.each([
  [' 80 ', 80],
  ['080', 80],
  ['80%', 80],
  ['0', 0],
  ['100', 100],
])('the typed intensity "%s" is %i', (text, expected) => {
  expect(createEntry({ intensityBefore: text }).intensityBefore).toBe(expected);
});

describe.each(['intensityBefore', 'intensityAfter'])('%s', name => {
  test.each(['', '50.5', '101', '-1', 'high'])('"%s" is refused with the range', text => {
    expect(validateDraft(createDraft({ [name]: text }))[name]).toBe(
      'Enter a whole number from 0 to 100.',
    );
  });
});

test('both intensities start at 50', () => {
  expect(createEntry()).toMatchObject({ intensityBefore: 50, intensityAfter: 50 });
});

test('an untouched intensity after is saved as the intensity before', () => {
  expect(createEntry({ intensityBefore: '70' }).intensityAfter).toBe(70);
});

test('a situation alone makes an entry', () => {
  expect(createEntry({ situation: 'Late train', thought: '' })).not.toBeNull();
});

test('an invisible thought is saved as empty', () => {
  expect(createEntry({ situation: 'Late train', thought: '\u200b' }).thought).toBe('');
});

test('a blank situation and a blank thought make no entry', () => {
  expect(createEntry({ situation: ' ', thought: '\n', emotion: 'Sad' })).toBeNull();
});

test('a text of 2000 emoji is saved whole, without the spaces around it', () => {
  expect(createEntry({ evidenceFor: ` ${'🌱'.repeat(2000)}\n` }).evidenceFor).toBe(
    '🌱'.repeat(2000),
  );
});

test('a text of 2001 emoji makes no entry', () => {
  expect(createEntry({ evidenceFor: '🌱'.repeat(2001) })).toBeNull();
});
