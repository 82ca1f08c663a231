import type { DiaryDraft, DiaryEntry } from './diary';
import type { PomodoroTimer } from './pomodoro';
import type { Profile } from './profile';
import type { AchievementEarned, ArticleState, DailyQuest, TechniqueSession } from './progress';
import type { TaskDraft, TaskItem } from './task';

/** All persisted user data. Each property is stored under the key `fourleaf.<property>`. */
export interface Records {
  profile: Profile | null;
  dailyQuests: DailyQuest[];
  techniqueSessions: TechniqueSession[];
  articleStates: ArticleState[];
  achievementsEarned: AchievementEarned[];
  pomodoroTimer: PomodoroTimer;
  diaryEntries: DiaryEntry[];
  diaryDrafts: DiaryDraft[];
  taskItems: TaskItem[];
  taskDrafts: TaskDraft[];
}

export type RecordName = keyof Records;
