export const MAX_NOTE_LENGTH = 500;

/** Excludes whitespace, and the invisible characters left by pasting or by deleting an emoji. */
const VISIBLE_CHARACTER = /[^\ufe00-\ufe0f\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164]/;

/** The code points of 0 in Arabic, Persian, Devanagari and Bengali. The digits 1 to 9 follow each. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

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

function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, character => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(zero => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}

/**
 * Parses a typed whole number. Spaces, leading zeros, non-ASCII digits and a trailing "%" or
 * "min" are accepted. Returns null for other text and outside `minimum` to `maximum`.
 */
export function parseWholeNumber(text: string, minimum: number, maximum: number): number | null {
  const digits = /^(\d+)\s*(%|mins?|minutes?)?$/i.exec(normalizeDigits(text).trim())?.[1];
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
