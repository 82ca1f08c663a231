export const MAX_NOTE_LENGTH = 500;

/** Matches anything but whitespace and the zero-width characters that pasted text can hold. */
const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u2060]/;

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Counts the code points of the trimmed `text`. Counters and length checks both use this. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns a message for the user if `text` is longer than `maxLength`. */
export function validateLength(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Keep this to ${maxLength} characters or fewer (${excessCount} too many).`
    : undefined;
}

/**
 * Parses a typed whole number. Spaces, leading zeros, full-width digits and a trailing "%" or
 * "min" are accepted. Returns null for other text and outside `minimum` to `maximum`.
 */
export function parseWholeNumber(text: string, minimum: number, maximum: number): number | null {
  const digits = /^(\d+)\s*(%|mins?|minutes?)?$/i.exec(text.normalize('NFKC').trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  const value = Number(digits);
  return value >= minimum && value <= maximum ? value : null;
}

/** Returns a message for the user if `parseWholeNumber` rejects `text`. */
export function validateWholeNumber(
  text: string,
  minimum: number,
  maximum: number,
): string | undefined {
  return parseWholeNumber(text, minimum, maximum) === null
    ? `Enter a whole number from ${minimum} to ${maximum}.`
    : undefined;
}
