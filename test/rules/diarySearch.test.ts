import { THINKING_TRAPS } from '../../src/content/thinkingTraps';
import { searchEntries } from '../../src/rules/diarySearch';
import { createDiaryRecord } from '../support/records';

const ENTRIES = [
  createDiaryRecord({
    id: 'cafe',
    situation: 'At the café with Sam (2+2) 🌱',
    thought: 'I can’t cope at week ends',
    thinkingTraps: [],
  }),
  createDiaryRecord({
    id: 'work',
    situation: 'My resume was a mess',
    balancedThought: "It isn't final",
    thinkingTraps: [],
  }),
];

function searchIds(query) {
  return searchEntries(ENTRIES, query).map(entry => entry.id);
}

test.each([
  ['case', 'COPE', 'cafe'],
  ['an accent in the entry', 'cafe', 'cafe'],
  ['an accent in the query', 'résumé', 'work'],
  ['extra spaces', '  with   Sam ', 'cafe'],
  ['a missing space', 'weekends', 'cafe'],
  ['a curly apostrophe in the entry', "can't", 'cafe'],
  ['a curly apostrophe in the query', 'isn’t', 'work'],
  ['an acute accent typed as an apostrophe', 'can´t', 'cafe'],
  ['full-width letters', 'ｃｏｐｅ', 'cafe'],
  ['a missing apostrophe', 'cant', 'cafe'],
  ['the order and the field of words', 'final resume', 'work'],
])('search ignores %s', (_difference, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each(['(2+2)', '🌱'])('"%s" is matched literally', query => {
  expect(searchIds(query)).toEqual(['cafe']);
});

test('a short name does not match letters from neighbouring words', () => {
  expect(searchIds('sam')).toEqual(['cafe']);
});

test('every word of the query must match', () => {
  expect(searchIds('cafe resume')).toEqual([]);
});

test('a blank query matches every entry', () => {
  expect(searchIds('  ')).toEqual(['cafe', 'work']);
});

test.each(THINKING_TRAPS)('the thinking trap $label is found by its label', ({ id, label }) => {
  const entry = createDiaryRecord({ thinkingTraps: [id] });

  expect(searchEntries([entry, ...ENTRIES], label)).toEqual([entry]);
});
