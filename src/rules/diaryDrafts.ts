import {
  DIARY_TEXT_FIELD_NAMES,
  MAX_INTENSITY,
  MIN_INTENSITY,
  type DiaryDraft,
  type DiaryEntry,
  type DiaryFieldName,
} from '../types/diary';
import { isBlank, parseWholeNumber, validateLength, validateWholeNumber } from './input';

export const MAX_DIARY_TEXT_LENGTH = 2000;
export const DEFAULT_INTENSITY = 50;

type DraftErrors = Partial<Record<DiaryFieldName, string>>;

export function parseIntensity(text: string): number | null {
  return parseWholeNumber(text, MIN_INTENSITY, MAX_INTENSITY);
}

export function createEmptyDraft(id: string): DiaryDraft {
  return {
    id,
    situation: '',
    thought: '',
    emotion: '',
    intensityBefore: String(DEFAULT_INTENSITY),
    thinkingTraps: [],
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: '',
    intensityAfter: null,
  };
}

export function convertToDraft({ createdAt: _createdAt, ...fields }: DiaryEntry): DiaryDraft {
  return {
    ...fields,
    intensityBefore: String(fields.intensityBefore),
    intensityAfter: String(fields.intensityAfter),
  };
}

/** Ignores the whitespace around texts and the order of thinking traps. */
export function areDraftsEqual(first: DiaryDraft, second: DiaryDraft): boolean {
  return (
    DIARY_TEXT_FIELD_NAMES.every(name => first[name].trim() === second[name].trim()) &&
    first.intensityBefore === second.intensityBefore &&
    first.intensityAfter === second.intensityAfter &&
    first.thinkingTraps.length === second.thinkingTraps.length &&
    first.thinkingTraps.every(trapId => second.thinkingTraps.includes(trapId))
  );
}

/** Returns a message for the user under the name of each invalid field. */
export function validateDraft(draft: DiaryDraft): DraftErrors {
  const errors: DraftErrors = {};
  for (const name of DIARY_TEXT_FIELD_NAMES) {
    errors[name] = validateLength(draft[name], MAX_DIARY_TEXT_LENGTH);
  }
  if (isBlank(draft.situation) && isBlank(draft.thought)) {
    errors.situation = 'Write a situation or a thought. A few words will do.';
  }
  errors.intensityBefore = validateWholeNumber(draft.intensityBefore, MIN_INTENSITY, MAX_INTENSITY);
  if (draft.intensityAfter !== null) {
    errors.intensityAfter = validateWholeNumber(draft.intensityAfter, MIN_INTENSITY, MAX_INTENSITY);
  }
  return errors;
}

/** Returns null if `validateDraft` rejects `draft`. */
export function convertToEntry(draft: DiaryDraft, createdAt: string): DiaryEntry | null {
  const intensityBefore = parseIntensity(draft.intensityBefore);
  const intensityAfter = parseIntensity(draft.intensityAfter ?? draft.intensityBefore);
  const hasErrors = Object.values(validateDraft(draft)).some(Boolean);
  if (hasErrors || intensityBefore === null || intensityAfter === null) {
    return null;
  }
  const entry = { ...draft, createdAt, intensityBefore, intensityAfter };
  for (const name of DIARY_TEXT_FIELD_NAMES) {
    entry[name] = isBlank(draft[name]) ? '' : draft[name].trim();
  }
  return entry;
}
