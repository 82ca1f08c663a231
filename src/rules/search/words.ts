import { foldText } from './foldText';

const STOP_WORDS = new Set(
  `a about all always am an and are at be can cant do does dont feel feeling for from get have how i
  im in is it keep me much my not of on or out really so stop the to too up very want what when why
  with you your`.split(/\s+/),
);

/** Splits `text` into lower-case words. Apostrophes, accents, punctuation and emoji are dropped. */
export function splitWords(text: string): string[] {
  const plainText = foldText(text).toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** A stop word is too common in queries to identify a subject. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Removes an inflection if at least four letters remain: "sleeping" is "sleep". */
export function getStem(word: string): string {
  return /^(.{4,}?)(ies|ied|ing|ed|es|s)$/.exec(word)?.[1] ?? word;
}
