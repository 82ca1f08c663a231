import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/store';
import type { BreathState } from '../../rules/breathing';
import { triggerHaptic } from '../../store/feedback/thunks';
import type { GuideCue } from '../../types/content';

const PHASE_EFFECTS = { in: 'inhale', hold: null, out: 'exhale' } as const;

/** Vibrates as an inhale or an exhale begins. */
export function useBreathHaptics(breath: BreathState | null): void {
  const dispatch = useAppDispatch();
  const effect = breath && PHASE_EFFECTS[breath.phase];
  useEffect(() => {
    if (effect) {
      dispatch(triggerHaptic(effect));
    }
  }, [dispatch, effect]);
}

/** Vibrates as `cue` changes, so that the user need not watch the screen through a silence. */
export function useCueHaptics(cue: GuideCue | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (cue) {
      dispatch(triggerHaptic('tap'));
    }
  }, [dispatch, cue]);
}
