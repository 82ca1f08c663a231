const APOSTROPHES_AND_QUOTES = /['‘’ʼ＇`´"“”]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Removes the differences that a search ignores: apostrophes, quotes, accents, width and case.
 * Returns upper case, which unlike lower case also folds "ß" and the Greek final sigma.
 */
export function foldText(text: string): string {
  // Apostrophes go first, because NFKD turns "´" into a space and an accent.
  const unquotedText = text.replace(APOSTROPHES_AND_QUOTES, '');
  return unquotedText.normalize('NFKD').replace(COMBINING_ACCENTS, '').toUpperCase();
}
