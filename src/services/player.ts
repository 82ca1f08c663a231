/** The value of an imported audio file: an asset id under Metro, a URL under Vite. */
export type AudioSource = number | string;

export interface AudioTrack {
  source: AudioSource;
  /** Shown on the lock screen. */
  title: string;
  durationSeconds: number;
  /** A looping track restarts at its end and emits no `ended` event. */
  isLooping: boolean;
}

export type PlayerEvent =
  /** Emitted several times a second while audio plays, also while the device is locked. */
  | { type: 'progress'; positionSeconds: number }
  /** `playing` and `paused` also report lock-screen controls and interruptions. */
  | { type: 'playing' }
  | { type: 'paused' }
  /** The user pressed Stop outside the app. `AudioPlayer.stop` does not emit it. */
  | { type: 'stopped' }
  | { type: 'ended' }
  | { type: 'error' };

/** Commands run in call order, so a caller need not await one before sending the next. */
export interface AudioPlayer {
  /** Replaces the track, paused at 0. An unplayable file rejects, or emits `error` later. */
  load(track: AudioTrack): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSeconds: number): Promise<void>;
  /** `volume` ranges from 0 to 1. */
  setVolume(volume: number): Promise<void>;
  /** Unloads the track and removes the lock-screen controls. */
  stop(): Promise<void>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: PlayerEvent) => void): () => void;
}
