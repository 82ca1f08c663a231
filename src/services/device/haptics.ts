import type HapticFeedback from 'react-native-haptic-feedback';
import type { HapticEvent, HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../haptics';

/** `inhale` and `exhale` apply only to iPhones without Core Haptics, which play no patterns. */
const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  dragStart: 'impactMedium',
  inhale: 'notificationSuccess',
  exhale: 'impactLight',
};

/** They differ in rhythm, because many Android vibrators ignore intensity. Times are in ms. */
const BREATH_PATTERNS: Partial<Record<HapticEffect, HapticEvent[]>> = {
  inhale: [
    { type: 'transient', time: 0, duration: 25, intensity: 0.35, sharpness: 0.5 },
    { type: 'transient', time: 140, duration: 25, intensity: 0.5, sharpness: 0.5 },
  ],
  exhale: [{ type: 'continuous', time: 0, duration: 160, intensity: 0.3, sharpness: 0.1 }],
};

export function createHaptics(hapticFeedback: typeof HapticFeedback): Haptics {
  return {
    trigger(effect) {
      const pattern = BREATH_PATTERNS[effect];
      if (pattern && hapticFeedback.isSupported()) {
        // Without this option, a silenced Android ringer suppresses the breathing cues.
        hapticFeedback.triggerPattern(pattern, { ignoreAndroidSystemSettings: true });
      } else {
        hapticFeedback.trigger(FEEDBACK_TYPES[effect]);
      }
    },
  };
}
