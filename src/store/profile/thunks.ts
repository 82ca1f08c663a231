import { createProfile } from '../../rules/profile';
import type { Settings } from '../../types/profile';
import { createId } from '../createId';
import { profileCreated } from '../events';
import { refreshDay } from '../quests/thunks';
import type { AppThunk } from '../types';
import { selectHasProfile } from './selectors';

export function completeOnboarding(settings: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasProfile(getState())) {
      dispatch(profileCreated({ profile: createProfile(createId(), new Date(), settings) }));
      dispatch(refreshDay());
    }
  };
}
