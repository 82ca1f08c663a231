import { isDeepStrictEqual } from 'node:util';

/** A merge may replace a quest that was only offered, so such a row is not the user's data. */
function isUserRow(row) {
  return row.status !== 'pending' || row.note !== null;
}

/** Maps a key per row to its version. Rewards compare by presence: a merge resets their times. */
function indexRows(records) {
  const { dailyQuests, techniqueSessions, diaryEntries, diaryDrafts, taskItems } = records;
  const collections = { dailyQuests, techniqueSessions, diaryEntries, diaryDrafts, taskItems };
  return new Map([
    ...Object.entries(collections).flatMap(([name, rows]) =>
      rows.filter(isUserRow).map(row => [`${name}/${row.id}`, row]),
    ),
    ...records.articleStates.map(row => [`articleStates/${row.articleId}`, true]),
    ...records.articleStates.filter(row => row.readAt).map(row => [`read/${row.articleId}`, true]),
    ...records.achievementsEarned.map(row => [`achievementsEarned/${row.achievementId}`, true]),
  ]);
}

/** Tracks which versions of each row may exist. A deleted row has the version `undefined`. */
export function createRowModel() {
  /** The last saved version of each row, and every version since. */
  let possibleVersions = new Map();
  /** The latest version of each row that changed since the last save or restart. */
  const unsavedVersions = new Map();

  return {
    recordChange(recordsBefore, recordsAfter) {
      const [before, after] = [recordsBefore, recordsAfter].map(indexRows);
      for (const key of new Set([...before.keys(), ...after.keys()])) {
        const version = after.get(key);
        if (version !== before.get(key)) {
          unsavedVersions.set(key, version);
          possibleVersions.set(key, [...(possibleVersions.get(key) ?? [undefined]), version]);
        }
      }
    },

    recordKill() {
      unsavedVersions.clear();
    },

    recordSave(records) {
      possibleVersions = new Map([...indexRows(records)].map(([key, row]) => [key, [row]]));
      unsavedVersions.clear();
    },

    /** Returns the keys of the rows that `records` lost, reverted or brought back. */
    findUnexpectedRows(records) {
      const rows = indexRows(records);
      return [...possibleVersions]
        .filter(([key, versions]) => {
          const expected = unsavedVersions.has(key) ? [unsavedVersions.get(key)] : versions;
          return !expected.some(version => isDeepStrictEqual(version, rows.get(key)));
        })
        .map(([key]) => key);
    },
  };
}
