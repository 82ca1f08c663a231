import Fuse from 'fuse.js/basic';
import { getStem } from './words';

const MIN_FUZZY_LENGTH = 4;

/** Allows one edit in four letters. */
const FUSE_OPTIONS = { threshold: 0.25, ignoreLocation: true, isCaseSensitive: true };

/** Returns each variant of `term` that has two adjacent letters swapped. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function findCorrections(term: string, vocabulary: string[]): string[] {
  // Fuse is too slow for the whole vocabulary without a JIT, so it gets plausible words only.
  const [firstLetter, secondLetter] = term;
  const candidates = vocabulary.filter(
    word =>
      word.length >= term.length - 2 &&
      (word[0] === firstLetter || word[0] === secondLetter || word.endsWith(term.slice(1))),
  );
  if (candidates.length === 0) {
    return [];
  }

  // Fuse counts a transposition as two edits, which exceeds the threshold in a short word.
  const transpositions = listTranspositions(term).filter(word => candidates.includes(word));
  if (transpositions.length > 0) {
    return transpositions;
  }

  // Fuse matches substrings. The reverse match restricts it to the start of the word.
  return new Fuse(candidates, FUSE_OPTIONS)
    .search(term)
    .map(({ item }) => item)
    .filter(word => Fuse.match(word.slice(0, term.length + 1), term, FUSE_OPTIONS).isMatch);
}

/** Returns the words that start with the stem of `term`, or else its spelling corrections. */
export function findMatchingWords(term: string, vocabulary: string[]): string[] {
  const stem = getStem(term);
  const words = vocabulary.filter(word => word.startsWith(stem));
  return words.length > 0 || term.length < MIN_FUZZY_LENGTH
    ? words
    : findCorrections(term, vocabulary);
}
