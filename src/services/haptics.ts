export type HapticEffect = 'tap' | 'success' | 'warning' | 'dragStart' | 'inhale' | 'exhale';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
