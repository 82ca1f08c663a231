import type { CategoryCounts } from '../types/category';
import type { QuestTemplate } from '../types/content';
import type { LocalDate } from '../types/fields';
import type { DailyQuest } from '../types/progress';

export type TemplatesById = ReadonlyMap<string, QuestTemplate>;

/** Returns the quests of `date` in slot order, without swapped rows. */
export function listVisibleQuests(quests: DailyQuest[], date: LocalDate): DailyQuest[] {
  return quests
    .filter(quest => quest.date === date && quest.status !== 'swapped')
    .sort((first, second) => first.slot - second.slot);
}

/** Both dates are inclusive. */
export function listQuestsBetween(quests: DailyQuest[], firstDate: LocalDate, lastDate: LocalDate) {
  return quests.filter(quest => quest.date >= firstDate && quest.date <= lastDate);
}

export function isQuestDone(quest: DailyQuest): boolean {
  return quest.status === 'done';
}

export function hasDoneQuest(quests: DailyQuest[], date: LocalDate): boolean {
  return quests.some(quest => quest.date === date && isQuestDone(quest));
}

export interface DoneQuestCounts {
  total: number;
  byCategory: CategoryCounts;
}

export const NO_DONE_QUESTS: DoneQuestCounts = {
  total: 0,
  byCategory: { physical: 0, mental: 0, emotional: 0, spiritual: 0 },
};

/** Returns `counts` increased by the done rows of `quests`. */
export function addDoneQuests(
  counts: DoneQuestCounts,
  quests: DailyQuest[],
  templates: TemplatesById,
): DoneQuestCounts {
  const doneQuests = quests.filter(isQuestDone);
  const byCategory = { ...counts.byCategory };
  for (const quest of doneQuests) {
    const template = templates.get(quest.templateId);
    if (template) {
      byCategory[template.category] += 1;
    }
  }
  return { total: counts.total + doneQuests.length, byCategory };
}
