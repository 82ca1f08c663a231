import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { DailyQuest } from '../../types/progress';
import { dayChanged, questCompleted, questSwapped, questUndone } from '../events';
import { upsertDraftRows } from '../upsertDraftRows';

export const questNoteSaved = createAction<{ quest: DailyQuest }>('quest/noteSaved');

export const dailyQuestsReducer = createReducer<DailyQuest[]>([], builder => {
  builder
    .addCase(dayChanged, (quests, { payload }) => upsertDraftRows(quests, payload.newQuests, getId))
    .addCase(questSwapped, (quests, { payload }) =>
      upsertDraftRows(quests, [payload.swappedQuest, payload.replacementQuest], getId),
    )
    .addMatcher(isAnyOf(questCompleted, questUndone, questNoteSaved), (quests, { payload }) =>
      upsertDraftRows(quests, [payload.quest], getId),
    );
});
