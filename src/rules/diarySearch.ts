import { DIARY_TEXT_FIELD_NAMES, type DiaryEntry } from '../types/diary';

/** A shorter term matches across spaces by accident, as "Sam" does in "was a mess". */
const MIN_COMPOUND_TERM_LENGTH = 5;

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʼ`´"“”]/g;
const SEPARATORS = /[\s-]+/g;

interface SearchText {
  spaced: string;
  /** `spaced` without spaces and hyphens. */
  compact: string;
}

/** Entries are immutable, so each is normalised once, on the first search that reads it. */
const searchTexts = new WeakMap<DiaryEntry, SearchText>();

/** Upper case, unlike lower case, also folds "ß" and the Greek final sigma. */
function normalizeText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toUpperCase();
}

function getSearchText(entry: DiaryEntry): SearchText {
  let searchText = searchTexts.get(entry);
  if (!searchText) {
    const texts = DIARY_TEXT_FIELD_NAMES.map(name => entry[name]).concat(entry.thinkingTraps);
    // NUL cannot be typed, so no term matches across two fields.
    const spaced = normalizeText(texts.join('\0'));
    searchText = { spaced, compact: spaced.replace(SEPARATORS, '') };
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Returns the entries that contain every term of `query`, in any field and in any order. */
export function searchEntries(entries: DiaryEntry[], query: string): DiaryEntry[] {
  const terms = normalizeText(query).split(SEPARATORS).filter(Boolean);
  return terms.reduce((matches, term) => {
    const variant = term.length < MIN_COMPOUND_TERM_LENGTH ? 'spaced' : 'compact';
    return matches.filter(entry => getSearchText(entry)[variant].includes(term));
  }, entries);
}
