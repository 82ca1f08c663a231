import type { ComponentType } from 'react';
import type { NativeAppearance } from './appearance';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { GradientProps, TimePickerProps } from './nativeViews';
import type { ReminderScheduler, TimerAlert } from './notifications';
import type { AudioPlayer, AudioSource } from './player';
import type { ScreenAwake } from './screenAwake';
import type { KeyValueStorage } from './storage';

/** Platform dependencies, which each entry point passes to `App`. */
export interface Services {
  storage: KeyValueStorage;
  player: AudioPlayer;
  /** Recordings by file name. A guide without one runs as timed captions. */
  audioSources: Partial<Record<string, AudioSource>>;
  reminders: ReminderScheduler;
  timerAlert: TimerAlert;
  haptics: Haptics;
  screenAwake: ScreenAwake;
  links: Links;
  nativeAppearance: NativeAppearance;
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
