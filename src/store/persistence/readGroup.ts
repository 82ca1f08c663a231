import * as z from 'zod/mini';
import { rebuildProfile } from '../../rules/profile';
import type { KeyValueStorage } from '../../services/storage';
import type { RecordName, Records } from '../../types/records';
import { createId } from '../createId';
import { readEnvelope, type ReadFailure, type ReadResult } from './envelope';
import { EMPTY_RECORDS, mapGroupRecords, RECORD_FORMATS, type RecordGroup } from './recordFormats';

/** What is known about one group's keys. Records outside the group hold their empty value. */
export interface GroupSnapshot {
  /** Unique per read. It names the keys that damaged text is copied to. */
  id: string;
  /** The value under each record's own key. `writeGroup` keeps it up to date. */
  savedRecords: Records;
  /** The records of a write that reported failure. Any of its keys may have been written. */
  unconfirmedRecords: Records | null;
  /** The values handed to the store: `savedRecords` as read, with the journal applied. */
  loadedRecords: Records;
  /** Damaged text by key name, to be copied aside before that key is written. */
  damagedTexts: Map<string, string>;
  hasJournal: boolean;
  readFailure: ReadFailure | null;
  /** Names of the keys whose read was rejected. */
  unreadNames: string[];
}

const journalSchema = z.record(z.string(), z.unknown());

/** Returns null if any part of `journalData` is invalid, because a change applies only whole. */
function applyJournal(group: RecordGroup, records: Records, journalData: unknown): Records | null {
  try {
    const patches = journalSchema.parse(journalData);
    const patchedRecords = mapGroupRecords(group, name =>
      name in patches
        ? RECORD_FORMATS[name].applyPatch(records[name], patches[name])
        : records[name],
    );
    return { ...records, ...patchedRecords };
  } catch {
    return null;
  }
}

/** A missing Profile beside a history is damage, not a fresh install. */
function restoreMissingProfile(records: Records): Records {
  const hasHistory = records.dailyQuests.length > 0 || records.techniqueSessions.length > 0;
  return records.profile === null && hasHistory
    ? { ...records, profile: rebuildProfile(createId(), new Date(), records) }
    : records;
}

function findReadFailure(results: ReadResult[]): ReadFailure | null {
  const failures = ['newerVersion', 'readFailed'] as const;
  return failures.find(failure => results.some(({ status }) => status === failure)) ?? null;
}

/** Never rejects: an unreadable or damaged key yields its empty value. */
export async function readGroup(
  storage: KeyValueStorage,
  group: RecordGroup,
): Promise<GroupSnapshot> {
  const results = new Map<string, ReadResult>();
  await Promise.all(
    [...group.recordNames, group.journalName].map(async name => {
      results.set(name, await readEnvelope(storage, name));
    }),
  );
  const damagedTexts = new Map<string, string>();

  function parseRecord<Name extends RecordName>(name: Name): Records[Name] {
    const result = results.get(name);
    if (result?.status !== 'present') {
      return EMPTY_RECORDS[name];
    }
    const parsed = RECORD_FORMATS[name].parse(result.data);
    if (!parsed) {
      damagedTexts.set(name, result.text);
      return EMPTY_RECORDS[name];
    }
    if (parsed.invalidRows.length > 0) {
      damagedTexts.set(name, JSON.stringify(parsed.invalidRows));
    }
    return parsed.value;
  }

  const savedRecords = { ...EMPTY_RECORDS, ...mapGroupRecords(group, parseRecord) };
  const journal = results.get(group.journalName);
  const hasJournal = journal?.status === 'present';
  const patchedRecords = hasJournal ? applyJournal(group, savedRecords, journal.data) : null;
  if (hasJournal && !patchedRecords) {
    damagedTexts.set(group.journalName, journal.text);
  }
  return {
    id: createId(),
    savedRecords,
    unconfirmedRecords: null,
    loadedRecords: restoreMissingProfile(patchedRecords ?? savedRecords),
    damagedTexts,
    hasJournal,
    readFailure: findReadFailure([...results.values()]),
    unreadNames: [...results.keys()].filter(name => results.get(name)?.status === 'readFailed'),
  };
}
