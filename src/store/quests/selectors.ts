import { createSelector } from '@reduxjs/toolkit';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { listWeekDates } from '../../rules/dates';
import { isSwapAvailable } from '../../rules/questGeneration';
import { hasDoneQuest, listVisibleQuests } from '../../rules/questSets';
import type { QuestTemplate } from '../../types/content';
import type { DailyQuest } from '../../types/progress';
import { selectProfile, selectQuestSetDate, selectToday } from '../profile/selectors';
import type { RootState } from '../types';
import { selectQuestsBetween } from './historySelectors';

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

/** All rows of the set on screen, including a swapped one. */
export function selectSetRows(state: RootState): DailyQuest[] {
  const setDate = selectQuestSetDate(state);
  return selectQuestsBetween(state, setDate, setDate);
}

export const selectQuestSet = createSelector(
  [selectSetRows, selectQuestSetDate],
  (quests, setDate) => joinTemplates(listVisibleQuests(quests, setDate)),
);

export const selectPendingQuests = createSelector([selectQuestSet], questSet =>
  questSet.filter(({ quest }) => quest.status === 'pending'),
);

function selectQuestRow(state: RootState, questId: string): DailyQuest | undefined {
  const hasId = (quest: DailyQuest) => quest.id === questId;
  // A quest that was open at midnight is no longer in the set on screen.
  return selectSetRows(state).find(hasId) ?? state.dailyQuests.find(hasId);
}

export const selectQuestById = createSelector(
  [selectQuestRow],
  quest => quest && joinTemplates([quest])[0],
);

export const selectIsSwapAvailable = createSelector(
  [selectProfile, selectSetRows, selectQuestSetDate],
  isSwapAvailable,
);

const selectWeekDates = createSelector([selectToday], listWeekDates);

function selectWeekQuests(state: RootState): DailyQuest[] {
  const weekDates = selectWeekDates(state);
  return selectQuestsBetween(state, weekDates[0]!, weekDates.at(-1)!);
}

export const selectWeekActivity = createSelector(
  [selectWeekDates, selectWeekQuests, selectToday],
  (weekDates, weekQuests, today) =>
    weekDates.map(date => ({
      date,
      isActive: hasDoneQuest(weekQuests, date),
      isToday: date === today,
    })),
);
