import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { DailyQuest } from '../../types/progress';
import { dayChanged, questCompleted, questSwapped, questUndone } from '../events';
import { upsertStateRows } from '../stateRows';

export const questNoteSaved = createAction<{ quest: DailyQuest }>('quest/noteSaved');

export const dailyQuestsReducer = createReducer<DailyQuest[]>([], builder => {
  builder
    .addCase(dayChanged, (quests, { payload }) => upsertStateRows(quests, payload.newQuests, getId))
    .addCase(questSwapped, (quests, { payload }) =>
      upsertStateRows(quests, [payload.swappedQuest, payload.replacementQuest], getId),
    )
    .addMatcher(isAnyOf(questCompleted, questUndone, questNoteSaved), (quests, { payload }) =>
      upsertStateRows(quests, [payload.quest], getId),
    );
});
