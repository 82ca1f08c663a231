import { createAction, createReducer, freeze, isAnyOf } from '@reduxjs/toolkit';
import { getId } from '../../rules/rows';
import type { DailyQuest } from '../../types/progress';
import { dayChanged, questCompleted, questSwapped, questUndone } from '../events';
import { appendStateRows, upsertStateRows } from '../stateRows';

export const questNoteSaved = createAction<{ quest: DailyQuest }>('quest/noteSaved');

export const dailyQuestsReducer = createReducer<DailyQuest[]>([], builder => {
  builder
    .addCase(dayChanged, (quests, { payload }) => appendStateRows(quests, payload.newQuests))
    .addCase(questSwapped, (quests, { payload }) =>
      freeze([...upsertStateRows(quests, [payload.swappedQuest], getId), payload.replacementQuest]),
    )
    .addMatcher(isAnyOf(questCompleted, questUndone, questNoteSaved), (quests, { payload }) =>
      upsertStateRows(quests, [payload.quest], getId),
    );
});
