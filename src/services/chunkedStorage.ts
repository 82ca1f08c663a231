import type { KeyValueStorage } from './storage';

/** In UTF-16 code units. Android cannot read back a value above about 2 MB. */
export const CHUNK_LENGTH = 100_000;

const POINTER_PREFIX = 'chunks:';
const CHUNK_KEY_SEPARATOR = '#';

/**
 * Invalid JSON both inside and outside a string. Without it, the neighbours of a missing chunk can
 * join into valid JSON and hide the loss.
 */
const MISSING_CHUNK_TEXT = '\n<missing chunk>\n';

/** Each chunk index has two slots, so a write never replaces a chunk that the pointer names. */
interface Chunk {
  slot: string;
  text: string;
}

function getChunkKey(key: string, index: number, slot: string): string {
  return `${key}${CHUNK_KEY_SEPARATOR}${index}${slot}`;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + CHUNK_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Wraps `storage` so that a value longer than `CHUNK_LENGTH` is stored as chunks. The value's own
 * key then holds a pointer with one slot letter per chunk (`chunks:aab`), which is written last.
 * Callers must not overlap calls for the same key.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  /** Last text read or written under each chunk key, used to skip unchanged chunks. */
  const chunkCache = new Map<string, string>();

  function parseSlots(value: string | null): string[] {
    return value?.startsWith(POINTER_PREFIX) ? [...value.slice(POINTER_PREFIX.length)] : [];
  }

  async function readChunk(chunkKey: string): Promise<string> {
    const text = (await storage.get(chunkKey)) ?? MISSING_CHUNK_TEXT;
    chunkCache.set(chunkKey, text);
    return text;
  }

  async function writeChunk(key: string, index: number, { slot, text }: Chunk): Promise<string> {
    if (chunkCache.get(getChunkKey(key, index, slot)) === text) {
      return slot;
    }
    const freeSlot = slot === 'a' ? 'b' : 'a';
    const chunkKey = getChunkKey(key, index, freeSlot);
    await storage.set(chunkKey, text);
    chunkCache.set(chunkKey, text);
    return freeSlot;
  }

  async function removeUnusedChunks(key: string, usedSlots: string[]): Promise<void> {
    const usedKeys = usedSlots.map((slot, index) => getChunkKey(key, index, slot));
    for (const storedKey of await storage.keys()) {
      if (storedKey.startsWith(key + CHUNK_KEY_SEPARATOR) && !usedKeys.includes(storedKey)) {
        chunkCache.delete(storedKey);
        await storage.remove(storedKey);
      }
    }
  }

  async function writeChunkedValue(key: string, text: string): Promise<string[]> {
    const previousSlots = parseSlots(await storage.get(key));
    const slots: string[] = [];
    for (const [index, part] of splitText(text).entries()) {
      slots.push(await writeChunk(key, index, { slot: previousSlots[index] ?? '', text: part }));
    }
    await storage.set(key, POINTER_PREFIX + slots.join(''));
    return slots;
  }

  return {
    async get(key) {
      const value = await storage.get(key);
      const slots = parseSlots(value);
      if (slots.length === 0) {
        return value;
      }
      const chunkKeys = slots.map((slot, index) => getChunkKey(key, index, slot));
      return (await Promise.all(chunkKeys.map(readChunk))).join('');
    },

    async set(key, text) {
      if (text.length > CHUNK_LENGTH) {
        await removeUnusedChunks(key, await writeChunkedValue(key, text));
      } else {
        await storage.set(key, text);
        await removeUnusedChunks(key, []);
      }
    },

    async remove(key) {
      await storage.remove(key);
      await removeUnusedChunks(key, []);
    },

    async keys() {
      // A chunk is listed under its value's key, so that `remove` also reaches orphaned chunks.
      const storedKeys = await storage.keys();
      return [...new Set(storedKeys.map(key => key.replace(/#\d+[ab]$/, '')))];
    },
  };
}
