import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AudioStatus } from '../../types/guide';

export interface GuideRequest {
  /** Identifies the component that starts the guide. */
  ownerId: string;
  techniqueId: string;
  minutes: number;
  /** Panic help loops, does not wait for its audio, and announces no rewards. */
  isPanicHelp: boolean;
}

/** The position changes too often for Redux, and comes from `getPositionChannel`. */
export interface Playback extends GuideRequest {
  sessionId: string;
  startedAt: string;
  status: 'playing' | 'paused' | 'finished';
  audioStatus: AudioStatus;
}

export type PlaybackChange = Partial<Pick<Playback, 'status' | 'audioStatus'>>;

function applyChange(playback: Playback | null, change: PlaybackChange): Playback | null {
  return playback && { ...playback, ...change };
}

const slice = createSlice({
  name: 'playback',
  initialState: null as Playback | null,
  reducers: {
    guideStarted: (_playback, { payload }: PayloadAction<Playback>) => payload,
    guidePaused: playback => applyChange(playback, { status: 'paused' }),
    guideResumed: playback => applyChange(playback, { status: 'playing' }),
    guideStopped: () => null,
    /** Reports a change that already happened, so no listener sends it back to the player. */
    playbackChanged: (playback, { payload }: PayloadAction<PlaybackChange>) =>
      applyChange(playback, payload),
  },
});

export const seekBackRequested = createAction('playback/seekBackRequested');

export const { guideStarted, guidePaused, guideResumed, guideStopped, playbackChanged } =
  slice.actions;
export const playbackReducer = slice.reducer;
