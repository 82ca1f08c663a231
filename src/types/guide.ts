import type { GuideCue, Technique } from './content';

/** The script of a technique at one of its lengths. */
export interface Guide {
  technique: Technique;
  durationSeconds: number;
  /** In time order. The first starts at 0. */
  cues: GuideCue[];
  audioFile: string;
}

/** A sample of the playback position, from which each frame extrapolates. */
export interface PositionAnchor {
  positionSeconds: number;
  timestampMs: number;
  isAdvancing: boolean;
}

/** In `missing` and `failed`, a guide runs as timed captions. */
export type AudioStatus = 'missing' | 'loading' | 'started' | 'failed';
