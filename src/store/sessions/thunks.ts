import { createSession, getSessionDate, type SessionReport } from '../../rules/sessions';
import { sessionRecorded, type Rewards } from '../events';
import { selectQuestSetDate, selectToday } from '../profile/selectors';
import { refreshDay } from '../quests/thunks';
import { computeRewards } from '../rewards';
import type { AppThunk } from '../types';
import { sessionExtended } from './slice';

/**
 * Saves a session and awards its XP. A known `report.id` only updates `secondsListened`, and
 * nothing is saved before onboarding. Returns the rewards of a new, completed session, or null.
 */
export function recordSession(report: SessionReport): AppThunk<Rewards | null> {
  return (dispatch, getState) => {
    dispatch(refreshDay());
    const state = getState();
    if (!state.profile) {
      return null;
    }
    const savedSession = state.techniqueSessions.find(({ id }) => id === report.id);
    if (savedSession) {
      const { secondsListened } = report;
      if (secondsListened > savedSession.secondsListened) {
        dispatch(sessionExtended({ session: { ...savedSession, secondsListened } }));
      }
      return null;
    }

    const date = getSessionDate(report, selectQuestSetDate(state), selectToday(state));
    const session = createSession(report, date, state.techniqueSessions);
    const profile = { ...state.profile, totalXp: state.profile.totalXp + session.xpAwarded };
    const techniqueSessions = [...state.techniqueSessions, session];
    const rewards = computeRewards(state, { profile, techniqueSessions });
    dispatch(sessionRecorded({ profile, session, rewards }));
    return session.completed ? rewards : null;
  };
}
