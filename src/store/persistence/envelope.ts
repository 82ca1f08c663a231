import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage';

export const KEY_PREFIX = 'fourleaf.';
const FORMAT_VERSION = 1;

const versionedSchema = z.object({ version: z.int(), data: z.optional(z.unknown()) });

/** A key with either status must not be written. */
export type ReadFailure = 'readFailed' | 'newerVersion';

export type ReadResult =
  | { status: 'absent' | ReadFailure }
  /** `data` is undefined if `text` is not a valid envelope. */
  | { status: 'present'; text: string; data: unknown };

function parseEnvelope(text: string) {
  try {
    return versionedSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readEnvelope(storage: KeyValueStorage, name: string): Promise<ReadResult> {
  let text: string | null;
  try {
    text = await storage.get(KEY_PREFIX + name);
  } catch {
    return { status: 'readFailed' };
  }
  if (text === null) {
    return { status: 'absent' };
  }
  const envelope = parseEnvelope(text);
  if (envelope && envelope.version > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }
  return { status: 'present', text, data: envelope?.data };
}

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Removes the key if `data` is null. */
export function writeEnvelope(storage: KeyValueStorage, name: string, data: unknown) {
  return data === null
    ? storage.remove(KEY_PREFIX + name)
    : storage.set(KEY_PREFIX + name, serializeEnvelope(data));
}
