import type { AchievementMetric } from '../types/content';

export const BADGE_RIM_COLOR = 'rgba(255, 255, 255, 0.6)';

/** Colours of an earned achievement's disc. They are the same in both colour schemes. */
export const badgeColors: Record<AchievementMetric, { gradient: string[]; icon: string }> = {
  quests: { gradient: ['#A8EDEA', '#FED6E3'], icon: '#065F5B' },
  streak: { gradient: ['#FFECD2', '#FCB69F'], icon: '#7F1D1D' },
  level: { gradient: ['#ECFCCB', '#86E3B8'], icon: '#065F46' },
  sessions: { gradient: ['#E0F2FE', '#A5C8FD'], icon: '#1E3A8A' },
  articlesRead: { gradient: ['#E8E9FF', '#C4B5FD'], icon: '#4C1D95' },
};
