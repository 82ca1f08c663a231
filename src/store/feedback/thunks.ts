import type { HapticEffect } from '../../services/haptics';
import { selectIsPanicHelpActive } from '../playback/selectors';
import { selectSettings } from '../profile/selectors';
import type { AppThunk } from '../types';

/** Triggers `effect` unless the user turned vibration off. Panic help suppresses `success`. */
export function triggerHaptic(effect: HapticEffect): AppThunk {
  return (_dispatch, getState, { services }) => {
    const isSuppressed = effect === 'success' && selectIsPanicHelpActive(getState());
    if (selectSettings(getState()).vibrationEnabled && !isSuppressed) {
      services.haptics.trigger(effect);
    }
  };
}
