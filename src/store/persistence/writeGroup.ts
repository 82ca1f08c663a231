import type { KeyValueStorage } from '../../services/storage';
import type { RecordName, Records } from '../../types/records';
import { KEY_PREFIX, writeEnvelope } from './envelope';
import type { GroupSnapshot } from './readGroup';
import { RECORD_FORMATS, type RecordGroup } from './recordFormats';

function createRecordPatch<Name extends RecordName>(name: Name, base: Records, current: Records) {
  return RECORD_FORMATS[name].createPatch(base[name], current[name]);
}

/** Copies each damaged text to its own key, then rewrites the source key with its valid part. */
async function setAsideDamagedTexts(
  storage: KeyValueStorage,
  group: RecordGroup,
  snapshot: GroupSnapshot,
): Promise<void> {
  for (const [name, text] of [...snapshot.damagedTexts]) {
    await storage.set(`${KEY_PREFIX}damaged.${name}.${snapshot.id}`, text);
    const recordName = group.recordNames.find(candidate => candidate === name);
    await writeEnvelope(storage, name, recordName ? snapshot.savedRecords[recordName] : null);
    snapshot.damagedTexts.delete(name);
  }
}

/**
 * Writes the records of `group` that differ from `snapshot`, updating `snapshot` after each write.
 * A change to several keys goes to the journal first. `readGroup` re-applies a journal that it
 * finds, so an interrupted change is seen whole or not at all.
 */
async function writeChanges(
  storage: KeyValueStorage,
  group: RecordGroup,
  snapshot: GroupSnapshot,
  records: Records,
): Promise<void> {
  const { savedRecords } = snapshot;
  const changedNames = group.recordNames.filter(name => records[name] !== savedRecords[name]);
  if (changedNames.length > 1 || snapshot.hasJournal) {
    const patches = changedNames.map(name => [
      name,
      createRecordPatch(name, savedRecords, records),
    ]);
    snapshot.hasJournal = true;
    await writeEnvelope(storage, group.journalName, Object.fromEntries(patches));
  }

  for (const name of changedNames) {
    await writeEnvelope(storage, name, records[name]);
    snapshot.savedRecords = { ...snapshot.savedRecords, [name]: records[name] };
  }

  if (snapshot.hasJournal) {
    await writeEnvelope(storage, group.journalName, null);
    snapshot.hasJournal = false;
  }
}

/** Brings the keys of `group` up to date with `records`. Rejects if a write fails. */
export async function writeGroup(
  storage: KeyValueStorage,
  group: RecordGroup,
  snapshot: GroupSnapshot,
  records: Records,
): Promise<void> {
  await setAsideDamagedTexts(storage, group, snapshot);
  // A rejected write may have taken effect. Repeating it makes `savedRecords` accurate again.
  if (snapshot.unconfirmedRecords) {
    await writeChanges(storage, group, snapshot, snapshot.unconfirmedRecords);
  }
  snapshot.unconfirmedRecords = records;
  await writeChanges(storage, group, snapshot, records);
  snapshot.unconfirmedRecords = null;
}
