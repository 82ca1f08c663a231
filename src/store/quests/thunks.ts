import { ARTICLES } from '../../content/articles';
import { QUEST_TEMPLATES_BY_ID } from '../../content/quests';
import { toLocalDate } from '../../rules/dates';
import { applyDeviceDate } from '../../rules/dayTransition';
import { MAX_NOTE_LENGTH, validateLength } from '../../rules/input';
import { applyCompletion, applyUndo, isQuestExpired } from '../../rules/questCompletion';
import { applySwap, generateQuestSet, type GenerationContext } from '../../rules/questGeneration';
import { getId, upsertRows } from '../../rules/rows';
import { findNewUnlocks } from '../../rules/unlocks';
import { createId } from '../createId';
import { dayChanged, questCompleted, questSwapped, questUndone } from '../events';
import { selectHasProfile, selectProfile } from '../profile/selectors';
import { computeRewards } from '../rewards';
import type { AppThunk, RootState } from '../types';
import { selectDoneQuestCounts, selectQuestsBetween } from './historySelectors';
import { selectQuestById, selectSetRows } from './selectors';
import { questNoteSaved } from './slice';

function getRuleContext(state: RootState): GenerationContext {
  return {
    profile: selectProfile(state),
    quests: state.dailyQuests,
    templates: QUEST_TEMPLATES_BY_ID,
    createId,
  };
}

/** Reads the device date and generates a quest set if the set on screen has no rows. */
export function refreshDay(): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasProfile(getState())) {
      return;
    }
    const context = getRuleContext(getState());
    const deviceDate = toLocalDate(new Date());
    const profile = applyDeviceDate(context.profile, context.quests, deviceDate);
    const setDate = profile.questSetDate;
    const hasSet = selectQuestsBetween(getState(), setDate, setDate).length > 0;
    const hasDayChanged =
      profile.lastSeenDate !== context.profile.lastSeenDate ||
      setDate !== context.profile.questSetDate;
    if (!hasSet || hasDayChanged) {
      const newQuests = hasSet ? [] : generateQuestSet(setDate, context);
      dispatch(dayChanged({ profile, newQuests }));
    }
  };
}

type CompletionStatus = 'completed' | 'notPending' | 'noteTooLong' | 'expired';

export function completeQuest(questId: string, note: string): AppThunk<CompletionStatus> {
  return (dispatch, getState) => {
    dispatch(refreshDay());
    const state = getState();
    const profile = selectProfile(state);
    const entry = selectQuestById(state, questId);
    const now = new Date();
    if (entry?.quest.status !== 'pending') {
      return 'notPending';
    }
    if (validateLength(note, MAX_NOTE_LENGTH)) {
      return 'noteTooLong';
    }
    if (isQuestExpired(entry.quest, profile, now)) {
      return 'expired';
    }

    const { quest, template } = entry;
    const setRows = selectQuestsBetween(state, quest.date, quest.date);
    const update = applyCompletion(quest, { xp: template.xp, note, now }, { profile, setRows });
    const dailyQuests = upsertRows(state.dailyQuests, [update.quest], getId);
    const doneCounts = selectDoneQuestCounts({ ...state, dailyQuests });
    const unlocks = findNewUnlocks(ARTICLES, state.articleStates, doneCounts, now);
    const rewards = computeRewards(state, { profile: update.profile, dailyQuests }, unlocks);
    dispatch(questCompleted({ ...update, rewards }));
    return 'completed';
  };
}

export function undoQuest(questId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshDay());
    const state = getState();
    const entry = selectQuestById(state, questId);
    const update =
      entry &&
      applyUndo(entry.quest, { profile: selectProfile(state), setRows: selectSetRows(state) });
    if (update) {
      dispatch(questUndone(update));
    }
  };
}

export function swapQuest(questId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshDay());
    const entry = selectQuestById(getState(), questId);
    const result = entry && applySwap(entry.quest, getRuleContext(getState()));
    if (result) {
      dispatch(questSwapped(result));
    }
  };
}

/** Stores the note of a pending quest, so that leaving its screen does not discard the text. */
export function saveQuestNote(questId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const quest = selectQuestById(getState(), questId)?.quest;
    const note = text.trim() || null;
    if (quest?.status === 'pending' && quest.note !== note) {
      dispatch(questNoteSaved({ quest: { ...quest, note } }));
    }
  };
}
