import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Category } from './category';

export type IconName = MaterialDesignIconsIconName;

export interface QuestTemplate {
  id: string;
  category: Category;
  subtopic: string;
  title: string;
  steps: string[];
  /** Solution of a puzzle, hidden until the user asks for it. */
  answer?: string;
  why: string;
  /** Seated or small-movement alternative. Set on physical quests only. */
  gentler: string | null;
  minutes: number;
  xp: number;
  techniqueId: string | null;
}

export type TechniqueGroup = 'breathing' | 'relaxation' | 'cognitive' | 'mindfulness' | 'time';
export type Tool = 'pomodoro' | 'matrix' | 'kanban' | 'diary';

export interface BreathPhase {
  phase: 'in' | 'hold' | 'out';
  seconds: number;
  side: 'left' | 'right' | null;
}

export interface Technique {
  id: string;
  group: TechniqueGroup;
  title: string;
  purpose: string;
  icon: IconName;
  minutes: number;
  /** Lengths of the longer variants, each with its own script. */
  longerMinutes: number[];
  audioFile: string;
  howTo: string;
  caution: string | null;
  gentlerTechniqueId: string | null;
  pattern: BreathPhase[] | null;
  /** Number of paced repetitions of `pattern`, counted from position 0. */
  rounds: number | null;
  tool: Tool | null;
  /** Tool offered after the guide. */
  nextTool: Tool | null;
}

export interface GuideCue {
  startSeconds: number;
  text: string;
}

export const TOPICS = [
  'self-development',
  'mindfulness',
  'anxiety',
  'sleep',
  'productivity',
  'stress-relief',
  'emotional-intelligence',
  'habits',
  'time-management',
  'mental-health',
] as const;

export type Topic = (typeof TOPICS)[number];

export type UnlockRule =
  | { type: 'start' | 'quests'; count: number; category: null }
  | { type: 'category'; count: number; category: Category };

/** Article metadata. Bodies are in a separate JSON file that loads on first use. */
export interface Article {
  id: string;
  topic: Topic;
  title: string;
  summary: string;
  keywords: string[];
  readMinutes: number;
  unlockRule: UnlockRule;
  techniqueId: string | null;
}

export type AchievementMetric = 'quests' | 'streak' | 'level' | 'sessions' | 'articlesRead';

export interface Achievement {
  id: string;
  title: string;
  icon: IconName;
  rule: { metric: AchievementMetric; threshold: number };
}
