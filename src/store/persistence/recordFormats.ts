import { removeDuplicateSlots, restoreArticleTimes } from '../../rules/recordMerge';
import { getAchievementId, getArticleId, getId, upsertRows } from '../../rules/rows';
import { diaryDraftSchema, diaryEntrySchema } from '../../types/diary';
import { INITIAL_POMODORO_TIMER, pomodoroTimerSchema } from '../../types/pomodoro';
import { profileSchema, type Profile } from '../../types/profile';
import {
  achievementEarnedSchema,
  articleStateSchema,
  dailyQuestSchema,
  techniqueSessionSchema,
} from '../../types/progress';
import type { RecordName, Records } from '../../types/records';
import { taskDraftSchema, taskItemSchema } from '../../types/task';
import { createCollectionFormat, createDocumentFormat, type RecordFormat } from './recordFormat';

export const EMPTY_RECORDS: Records = {
  profile: null,
  dailyQuests: [],
  techniqueSessions: [],
  articleStates: [],
  achievementsEarned: [],
  pomodoroTimer: INITIAL_POMODORO_TIMER,
  diaryEntries: [],
  diaryDrafts: [],
  taskItems: [],
  taskDrafts: [],
};

export const RECORD_FORMATS: { [Name in RecordName]: RecordFormat<Records[Name]> } = {
  profile: createDocumentFormat<Profile | null>(profileSchema),
  dailyQuests: createCollectionFormat(dailyQuestSchema, getId, removeDuplicateSlots),
  techniqueSessions: createCollectionFormat(techniqueSessionSchema, getId),
  articleStates: createCollectionFormat(articleStateSchema, getArticleId, restoreArticleTimes),
  achievementsEarned: createCollectionFormat(
    achievementEarnedSchema,
    getAchievementId,
    (merged, stored) => upsertRows(merged, stored, getAchievementId),
  ),
  pomodoroTimer: createDocumentFormat(pomodoroTimerSchema),
  diaryEntries: createCollectionFormat(diaryEntrySchema, getId),
  diaryDrafts: createCollectionFormat(diaryDraftSchema, getId),
  taskItems: createCollectionFormat(taskItemSchema, getId),
  taskDrafts: createCollectionFormat(taskDraftSchema, getId),
};

/** Records that one event can change together, and that are therefore saved atomically. */
export interface RecordGroup {
  journalName: string;
  recordNames: RecordName[];
}

export const RECORD_GROUPS: RecordGroup[] = [
  {
    journalName: 'progressJournal',
    recordNames: [
      'profile',
      'dailyQuests',
      'techniqueSessions',
      'articleStates',
      'achievementsEarned',
      'pomodoroTimer',
    ],
  },
  { journalName: 'diaryJournal', recordNames: ['diaryEntries', 'diaryDrafts'] },
  { journalName: 'taskJournal', recordNames: ['taskItems', 'taskDrafts'] },
];

/** Returns an object with the result of `getValue` for each record of `group`. */
export function mapGroupRecords(
  group: RecordGroup,
  getValue: <Name extends RecordName>(name: Name) => Records[Name],
): Partial<Records> {
  return Object.fromEntries(group.recordNames.map(name => [name, getValue(name)]));
}
