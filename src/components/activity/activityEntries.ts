import { parseISO } from 'date-fns/parseISO';
import { CATEGORY_LABELS } from '../../content/categories';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { TECHNIQUES_BY_ID } from '../../content/techniques';
import type { ActivityDay } from '../../rules/activity';
import type { XpSeries } from '../../rules/xpChart';
import type { IconName } from '../../types/content';
import type { DailyQuest, TechniqueSession } from '../../types/progress';

/** A done quest or a technique session, ready to display. */
export interface ActivityEntry {
  id: string;
  time: Date;
  title: string;
  description: string;
  icon: IconName;
  series: XpSeries;
  xp: number;
  note: string | null;
}

// An update can remove content from the catalogue. Its rows stay listed, under a generic title.

function createQuestEntry(quest: DailyQuest): ActivityEntry {
  const template = QUEST_TEMPLATES_BY_ID.get(quest.templateId);
  const category = template && CATEGORY_LABELS[template.category];
  return {
    id: `quest-${quest.id}`,
    time: parseISO(quest.completedAt ?? quest.date),
    title: template?.title ?? 'An earlier quest',
    description: category?.label ?? 'Quest',
    icon: category?.icon ?? 'check',
    series: template?.category ?? 'neutral',
    xp: quest.xpAwarded,
    note: quest.note,
  };
}

function createSessionEntry(session: TechniqueSession): ActivityEntry {
  const technique = TECHNIQUES_BY_ID.get(session.techniqueId);
  const seconds = session.secondsListened;
  const duration = seconds < 60 ? 'Short' : `${Math.round(seconds / 60)} min`;
  return {
    id: `session-${session.id}`,
    time: parseISO(session.startedAt),
    title: technique?.title ?? 'An earlier technique',
    description: `${duration} session`,
    icon: technique?.icon ?? 'spa-outline',
    series: 'neutral',
    xp: session.xpAwarded,
    note: null,
  };
}

/** Returns the quests and sessions of `day`, newest first. */
export function listActivityEntries(day: ActivityDay): ActivityEntry[] {
  return [...day.doneQuests.map(createQuestEntry), ...day.sessions.map(createSessionEntry)].sort(
    (first, second) => second.time.getTime() - first.time.getTime(),
  );
}
