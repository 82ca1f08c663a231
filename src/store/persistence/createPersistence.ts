import type { KeyValueStorage } from '../../services/storage';
import { createTaskQueue } from '../../services/taskQueue';
import type { Records } from '../../types/records';
import { KEY_PREFIX, readEnvelope, type ReadFailure } from './envelope';
import { mergeGroup } from './mergeGroup';
import { readGroup, type GroupSnapshot } from './readGroup';
import { EMPTY_RECORDS, mapGroupRecords, RECORD_GROUPS, type RecordGroup } from './recordFormats';
import { writeGroup } from './writeGroup';

export type StorageFailure = ReadFailure | 'writeFailed';

/** The in-memory side of persistence. */
export interface RecordStore {
  getRecords(): Records;
  setRecords(records: Partial<Records>): void;
  clearRecords(): void;
  reportDamage(): void;
}

/** All methods run through one queue. */
export interface Persistence {
  load(store: RecordStore): Promise<void>;
  /** Writes what changed since the last save. Resolves to null if all records are saved. */
  save(store: RecordStore): Promise<StorageFailure | null>;
  /** Removes every key of the app, then clears `store`. Rejects if a key cannot be removed. */
  clear(store: RecordStore): Promise<void>;
}

async function canReadKeys(storage: KeyValueStorage, names: string[]): Promise<boolean> {
  const results = await Promise.all(names.map(name => readEnvelope(storage, name)));
  return results.every(result => result.status !== 'readFailed');
}

/** Attempts every removal, and rejects only if a key that `isSelected` remains afterwards. */
async function removeKeys(storage: KeyValueStorage, isSelected: (key: string) => boolean) {
  const keys = (await storage.keys()).filter(isSelected);
  await Promise.allSettled(keys.map(key => storage.remove(key)));
  const remainingKeys = (await storage.keys()).filter(isSelected);
  if (remainingKeys.length > 0) {
    throw new Error(`removeKeys: could not remove ${remainingKeys.join(', ')}`);
  }
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const enqueueTask = createTaskQueue();
  const snapshots = new Map<RecordGroup, GroupSnapshot>();

  function setSnapshot(group: RecordGroup, snapshot: GroupSnapshot, store: RecordStore): void {
    snapshots.set(group, snapshot);
    if (snapshot.damagedTexts.size > 0) {
      store.reportDamage();
    }
  }

  async function loadGroups(store: RecordStore): Promise<void> {
    const records = { ...EMPTY_RECORDS };
    await Promise.all(
      RECORD_GROUPS.map(async group => {
        const snapshot = await readGroup(storage, group);
        const groupRecords = mapGroupRecords(group, name => snapshot.loadedRecords[name]);
        setSnapshot(group, snapshot, store);
        Object.assign(records, groupRecords);
      }),
    );
    store.setRecords(records);
  }

  async function saveGroup(
    group: RecordGroup,
    snapshot: GroupSnapshot,
    store: RecordStore,
  ): Promise<StorageFailure | null> {
    if (!snapshot.readFailure) {
      return writeGroup(storage, group, snapshot, store.getRecords()).then(
        () => null,
        () => 'writeFailed',
      );
    }
    // The failed keys are tried first, so that a failing retry does not parse a long history.
    if (
      snapshot.readFailure === 'newerVersion' ||
      !(await canReadKeys(storage, snapshot.unreadNames))
    ) {
      return snapshot.readFailure;
    }
    // No key of the group is written until all of them are read and merged into the store.
    const newSnapshot = await readGroup(storage, group);
    if (newSnapshot.readFailure) {
      snapshot.readFailure = newSnapshot.readFailure;
      snapshot.unreadNames = newSnapshot.unreadNames;
      return newSnapshot.readFailure;
    }
    setSnapshot(group, newSnapshot, store);
    store.setRecords(
      mergeGroup(group, newSnapshot.loadedRecords, snapshot.loadedRecords, store.getRecords()),
    );
    return saveGroup(group, newSnapshot, store);
  }

  async function saveGroups(store: RecordStore): Promise<StorageFailure | null> {
    let failure: StorageFailure | null = null;
    for (const [group, snapshot] of [...snapshots]) {
      failure = (await saveGroup(group, snapshot, store)) ?? failure;
    }
    return failure;
  }

  async function clearStorage(store: RecordStore): Promise<void> {
    // The Profile is removed last, so that an interrupted reset does not look finished.
    const profileKey = `${KEY_PREFIX}profile`;
    await removeKeys(storage, key => key.startsWith(KEY_PREFIX) && key !== profileKey);
    await removeKeys(storage, key => key === profileKey);
    store.clearRecords();
    await loadGroups(store);
  }

  return {
    load: store => enqueueTask(() => loadGroups(store)),
    save: store => enqueueTask(() => saveGroups(store)),
    clear: store => enqueueTask(() => clearStorage(store)),
  };
}
