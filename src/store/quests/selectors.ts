import { createSelector } from '@reduxjs/toolkit';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { listWeekDates } from '../../rules/dates';
import { isSwapAvailable } from '../../rules/questGeneration';
import { countDoneQuests, hasDoneQuest, listVisibleQuests } from '../../rules/questSets';
import type { QuestTemplate } from '../../types/content';
import type { DailyQuest } from '../../types/progress';
import { selectProfile, selectQuestSetDate, selectToday } from '../profile/selectors';
import type { RootState } from '../types';

export interface QuestWithTemplate {
  quest: DailyQuest;
  template: QuestTemplate;
}

/** Omits quests whose template is not in the catalogue. */
function joinTemplates(quests: DailyQuest[]): QuestWithTemplate[] {
  return quests.flatMap(quest => {
    const template = QUEST_TEMPLATES_BY_ID.get(quest.templateId);
    return template ? [{ quest, template }] : [];
  });
}

export function selectDailyQuests(state: RootState): DailyQuest[] {
  return state.dailyQuests;
}

/** All rows of the set on screen, including a swapped one. */
const selectSetRows = createSelector([selectDailyQuests, selectQuestSetDate], (quests, setDate) =>
  quests.filter(quest => quest.date === setDate),
);

export const selectQuestSet = createSelector(
  [selectSetRows, selectQuestSetDate],
  (quests, setDate) => joinTemplates(listVisibleQuests(quests, setDate)),
);

export const selectPendingQuests = createSelector([selectQuestSet], questSet =>
  questSet.filter(({ quest }) => quest.status === 'pending'),
);

export const selectQuestById = createSelector(
  [selectDailyQuests, (_state: RootState, questId: string) => questId],
  (quests, questId) => joinTemplates(quests.filter(quest => quest.id === questId))[0],
);

export const selectIsSwapAvailable = createSelector(
  [selectProfile, selectSetRows, selectQuestSetDate],
  isSwapAvailable,
);

export const selectDoneQuestCounts = createSelector([selectDailyQuests], quests =>
  countDoneQuests(quests, QUEST_TEMPLATES_BY_ID),
);

export const selectWeekActivity = createSelector(
  [selectDailyQuests, selectToday],
  (quests, today) => {
    const weekDates = listWeekDates(today);
    const [monday = today] = weekDates;
    const weekQuests = quests.filter(quest => quest.date >= monday);
    return weekDates.map(date => ({
      date,
      isActive: hasDoneQuest(weekQuests, date),
      isToday: date === today,
    }));
  },
);
