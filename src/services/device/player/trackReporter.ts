import type { PlayerEvent } from '../../player';
import type { PlayerStatus } from './nativePlayer';

const STALL_TIMEOUT_MS = 1500;

export type TrackReporter = ReturnType<typeof createTrackReporter>;

/** Converts the native status and position of one track into `PlayerEvent`s. */
export function createTrackReporter(emitEvent: (event: PlayerEvent) => void) {
  let status: PlayerStatus = 'paused';
  let isStalled = false;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  /** During a call, Android suspends and later resumes playback without any status change. */
  function reportStall(): void {
    isStalled = true;
    emitEvent({ type: 'paused' });
  }

  function clearStall(): void {
    clearTimeout(stallTimer);
    isStalled = false;
  }

  return {
    /** Android silently refuses to play during a call. The next status then emits `paused`. */
    recordPlayRequest(): void {
      if (status === 'paused') {
        status = 'buffering';
      }
    },

    reportStatus(nextStatus: PlayerStatus): void {
      if (nextStatus === status) {
        return;
      }
      clearStall();
      status = nextStatus;
      if (nextStatus !== 'buffering') {
        emitEvent({ type: nextStatus });
      }
    },

    reportProgress(positionSeconds: number): void {
      // iOS also sends progress on a pause and on a seek while paused.
      if (status !== 'playing') {
        return;
      }
      if (isStalled) {
        emitEvent({ type: 'playing' });
      }
      clearStall();
      stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);
      emitEvent({ type: 'progress', positionSeconds });
    },
  };
}
