import type { KeyValueStorage } from '../../src/services/storage';
import { writeEnvelope } from '../../src/store/persistence/envelope';
import { createSampleProgress } from './progress';
import { createSampleDiaryEntries, createSampleTasks } from './writing';

const HISTORY_SIZES = new Map([
  ['week', { dayCount: 7, sessionCount: 9, diaryEntryCount: 5, taskCount: 12 }],
  ['year', { dayCount: 365, sessionCount: 500, diaryEntryCount: 300, taskCount: 100 }],
  ['ten-years', { dayCount: 3650, sessionCount: 5000, diaryEntryCount: 3000, taskCount: 1000 }],
]);

/** Returns a history that ends yesterday. `seed` picks its quests and techniques. */
export function createSampleRecords(historyName: string, seed = '') {
  const size = HISTORY_SIZES.get(historyName);
  if (!size) {
    const knownNames = [...HISTORY_SIZES.keys()].join(', ');
    throw new Error(`Unknown historyName "${historyName}": expected one of ${knownNames}`);
  }
  const { profile, ...progressRows } = createSampleProgress(size.dayCount, size.sessionCount, seed);
  return {
    ...progressRows,
    diaryEntries: createSampleDiaryEntries(size.diaryEntryCount, size.dayCount),
    taskItems: createSampleTasks(size.taskCount, size.dayCount),
    // Written last, because its presence marks the history as complete.
    profile,
  };
}

export async function storeSampleHistory(storage: KeyValueStorage, historyName: string) {
  for (const [name, data] of Object.entries(createSampleRecords(historyName))) {
    await writeEnvelope(storage, name, data);
  }
}
