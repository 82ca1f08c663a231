import type { AudioStatus } from '../types/guide';
import { isCaptionMode } from './captions';
import { reconcilePosition, SEEK_BACK_SECONDS, unwrapPosition } from './playbackPosition';

const AUDIO_START_TIMEOUT_MS = 3000;
/** The position freezes this long after the last progress event, as during a phone call. */
const MAX_EXTRAPOLATION_MS = 500;
/** The last progress event of a complete recording is at most this far from its end. */
const END_TOLERANCE_MS = 2000;

interface Timeline {
  durationMs: number;
  isPanicHelp: boolean;
  audioStatus: AudioStatus;
  /** In Panic help it includes the completed loops. */
  positionMs: number;
  /** A guide cannot skip forward, so everything before this position was heard. */
  furthestMs: number;
  /** The position at the last progress event or seek. */
  reportedMs: number;
  /** Playing time since `reportedMs` was set. */
  reportAgeMs: number;
}

export function createTimeline(
  options: Pick<Timeline, 'durationMs' | 'isPanicHelp' | 'audioStatus'>,
): Timeline {
  return { ...options, positionMs: 0, furthestMs: 0, reportedMs: 0, reportAgeMs: 0 };
}

export function setPosition(timeline: Timeline, targetMs: number): Timeline {
  const positionMs = timeline.isPanicHelp ? targetMs : Math.min(targetMs, timeline.durationMs);
  return { ...timeline, positionMs, furthestMs: Math.max(timeline.furthestMs, positionMs) };
}

/** A guide waits for its audio, so that no word is lost. Only Panic help starts without it. */
export function canAdvance({ audioStatus, isPanicHelp, reportAgeMs }: Timeline): boolean {
  return audioStatus === 'started'
    ? reportAgeMs < MAX_EXTRAPOLATION_MS
    : isPanicHelp || isCaptionMode(audioStatus);
}

/** Applies `elapsedMs` of playing time. */
export function advanceTimeline(timeline: Timeline, elapsedMs: number): Timeline {
  const updated = { ...timeline, reportAgeMs: timeline.reportAgeMs + elapsedMs };
  if (updated.audioStatus === 'started') {
    const estimatedMs = updated.reportedMs + Math.min(updated.reportAgeMs, MAX_EXTRAPOLATION_MS);
    return setPosition(updated, Math.max(updated.positionMs, estimatedMs));
  }
  return canAdvance(updated) ? setPosition(updated, updated.positionMs + elapsedMs) : updated;
}

export function applyProgress(timeline: Timeline, trackMs: number): Timeline {
  const { isPanicHelp, positionMs, durationMs } = timeline;
  const reportedMs = isPanicHelp ? unwrapPosition(positionMs, trackMs, durationMs) : trackMs;
  const updated = setPosition(timeline, reconcilePosition(positionMs, reportedMs));
  return { ...updated, audioStatus: 'started', reportedMs, reportAgeMs: 0 };
}

export function applySeekBack(timeline: Timeline): Timeline {
  const positionMs = Math.max(0, timeline.positionMs - SEEK_BACK_SECONDS * 1000);
  return { ...timeline, positionMs, reportedMs: positionMs, reportAgeMs: 0 };
}

/** The position within the script. */
export function getPositionSeconds({ isPanicHelp, positionMs, durationMs }: Timeline): number {
  return (isPanicHelp ? positionMs % durationMs : positionMs) / 1000;
}

/** Each second counts once, however often it was replayed. */
export function getSecondsListened({ furthestMs, durationMs }: Timeline): number {
  return Math.floor(Math.min(furthestMs, durationMs) / 1000);
}

export function hasEnded({ isPanicHelp, positionMs, durationMs }: Timeline): boolean {
  return !isPanicHelp && positionMs >= durationMs;
}

/** A recording that ends while this is false is truncated. */
export function isNearEnd({ positionMs, durationMs }: Timeline): boolean {
  return durationMs - positionMs <= END_TOLERANCE_MS;
}

export function hasAudioTimedOut({ audioStatus, reportAgeMs }: Timeline): boolean {
  return audioStatus === 'loading' && reportAgeMs >= AUDIO_START_TIMEOUT_MS;
}
