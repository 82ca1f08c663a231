import { createChunkedStorage } from '../../src/services/chunkedStorage';
import { createMemoryStorage } from '../standIns/memoryStorage';

// The chunk length, keys and pointers are literal here because released versions have stored them.
const [CHUNK_A, CHUNK_B, CHUNK_C] = ['A', 'B', 'C'].map(letter => letter.repeat(100_000));
const LARGE_TEXT = `${CHUNK_A}${CHUNK_B}end`;

let memoryStorage;
let storage;

beforeEach(() => {
  memoryStorage = createMemoryStorage();
  storage = createChunkedStorage(memoryStorage);
});

function getStoredValues() {
  return Object.fromEntries(memoryStorage.values);
}

function readAfterRestart() {
  return createChunkedStorage(createMemoryStorage(memoryStorage.values)).get('key');
}

test('a missing key reads as null', async () => {
  expect(await storage.get('key')).toBeNull();
});

test('a value of up to 100,000 code units is stored as it is', async () => {
  await storage.set('key', CHUNK_A);
  expect(getStoredValues()).toEqual({ key: CHUNK_A });
});

test('a surrogate pair at a chunk boundary is not cut', async () => {
  await storage.set('key', `${CHUNK_A.slice(1)}🌱`);
  expect(memoryStorage.values.get('key#1a')).toBe('🌱');
});

describe('a large value', () => {
  beforeEach(() => storage.set('key', LARGE_TEXT));

  test('is stored as numbered chunks and a pointer', () => {
    expect(getStoredValues()).toEqual({
      key: 'chunks:aaa',
      'key#0a': CHUNK_A,
      'key#1a': CHUNK_B,
      'key#2a': 'end',
    });
  });

  test('is listed under its own key only', async () => {
    expect(await storage.keys()).toEqual(['key']);
  });

  test('is updated by writing the changed chunk to its other slot, then the pointer', async () => {
    const setSpy = jest.spyOn(memoryStorage, 'set');
    await storage.set('key', `${LARGE_TEXT}ing`);
    expect(setSpy.mock.calls).toEqual([
      ['key#2b', 'ending'],
      ['key', 'chunks:aab'],
    ]);
  });

  test('keeps its unchanged chunks when updated after a restart', async () => {
    const restartedStorage = createChunkedStorage(memoryStorage);
    await restartedStorage.set('key', `${await restartedStorage.get('key')}ing`);
    expect(Object.keys(getStoredValues()).sort()).toEqual(['key', 'key#0a', 'key#1a', 'key#2b']);
  });

  test('leaves no chunk when it shrinks', async () => {
    await storage.set('key', 'small');
    expect(getStoredValues()).toEqual({ key: 'small' });
  });

  test('leaves no chunk when it is removed', async () => {
    await storage.remove('key');
    expect(getStoredValues()).toEqual({});
  });

  test('reads as the old or the new text after a kill at any write', async () => {
    const newText = `${CHUNK_C}${CHUNK_C}`;
    const reads = [];
    memoryStorage.onWrite = () => reads.push(readAfterRestart());
    await storage.set('key', newText);
    expect(new Set(await Promise.all(reads))).toEqual(new Set([LARGE_TEXT, newText]));
  });

  test.each(['key#0b', 'key', 'key#0a'])(
    'can be restored after a write of %s took effect but reported failure',
    async failingKey => {
      memoryStorage.shouldFailAfterWrite = (_operation, key) => key === failingKey;
      await expect(storage.set('key', `${CHUNK_C}${CHUNK_B}end`)).rejects.toThrow('Injected');
      memoryStorage.shouldFailAfterWrite = () => false;
      await storage.set('key', LARGE_TEXT);
      expect(await readAfterRestart()).toBe(LARGE_TEXT);
    },
  );
});
