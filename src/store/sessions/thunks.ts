import { createSession, type SessionReport } from '../../rules/sessions';
import { sessionRecorded } from '../events';
import { selectQuestSetDate } from '../profile/selectors';
import { refreshDay } from '../quests/thunks';
import { computeRewards } from '../rewards';
import type { AppThunk } from '../types';

/** Saves a session and awards its XP. Does nothing before onboarding or for a known `report.id`. */
export function recordSession(report: SessionReport, { isSilent = false } = {}): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshDay());
    const state = getState();
    if (!state.profile || state.techniqueSessions.some(({ id }) => id === report.id)) {
      return;
    }
    const session = createSession(report, selectQuestSetDate(state), state.techniqueSessions);
    const profile = { ...state.profile, totalXp: state.profile.totalXp + session.xpAwarded };
    const techniqueSessions = [...state.techniqueSessions, session];
    const rewards = computeRewards(state, { profile, techniqueSessions });
    dispatch(sessionRecorded({ profile, session, rewards, isSilent }));
  };
}
