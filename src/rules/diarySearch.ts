import { DIARY_TEXT_FIELD_NAMES, type DiaryEntry } from '../types/diary';
import { foldText } from './search/foldText';

/** A shorter term matches across spaces by accident, as "Sam" does in "was a mess". */
const MIN_COMPOUND_TERM_LENGTH = 5;

const SEPARATORS = /[\s-]+/g;

interface SearchText {
  spaced: string;
  /** `spaced` without spaces and hyphens. */
  compact: string;
}

/** Entries are immutable, so each is normalised once. */
const searchTexts = new WeakMap<DiaryEntry, SearchText>();

function getSearchText(entry: DiaryEntry): SearchText {
  let searchText = searchTexts.get(entry);
  if (!searchText) {
    const texts = DIARY_TEXT_FIELD_NAMES.map(name => entry[name]).concat(entry.thinkingTraps);
    // NUL cannot be typed, so no term matches across two fields.
    const spaced = foldText(texts.join('\0'));
    searchText = { spaced, compact: spaced.split(SEPARATORS).join('') };
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Normalises `entries` ahead of a search. */
export function indexEntries(entries: DiaryEntry[]): void {
  entries.forEach(getSearchText);
}

function containsTerm(entry: DiaryEntry, term: string): boolean {
  const { spaced, compact } = getSearchText(entry);
  return (term.length < MIN_COMPOUND_TERM_LENGTH ? spaced : compact).includes(term);
}

/** Returns the entries that contain every term of `query`, in any field and in any order. */
export function searchEntries(entries: DiaryEntry[], query: string): DiaryEntry[] {
  const terms = foldText(query).split(SEPARATORS).filter(Boolean);
  if (terms.length === 0) {
    return entries;
  }
  return entries.filter(entry => terms.every(term => containsTerm(entry, term)));
}
