import type { HapticEffect } from '../../services/haptics';
import { selectSettings } from '../profile/selectors';
import type { AppThunk } from '../types';

/** Triggers `effect` unless the user turned vibration off. */
export function triggerHaptic(effect: HapticEffect): AppThunk {
  return (_dispatch, getState, { services }) => {
    if (selectSettings(getState()).vibrationEnabled) {
      services.haptics.trigger(effect);
    }
  };
}
