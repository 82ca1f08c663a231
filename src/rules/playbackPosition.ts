import type { PositionAnchor } from '../types/guide';

export const SEEK_BACK_SECONDS = 15;

/** A longer gap between two clock readings means that timers were suspended. */
const MAX_TIMER_DELAY_MS = 1000;
/** A smaller difference between two positions is timing jitter, and a larger one is a seek. */
const MAX_JITTER_MS = 1000;
/** Frames freeze if no anchor arrives for this long. */
const MAX_ANCHOR_AGE_MS = 1000;
const SMOOTHING_TIME_CONSTANT_MS = 70;

export interface ClockReading {
  /** Unaffected by clock steps, but stops while the device sleeps. */
  monotonicMs: number;
  wallClockMs: number;
}

/** Uses the wall clock only across suspended timers, where the device may have slept. */
export function getElapsedMs(previous: ClockReading, current: ClockReading): number {
  const monotonicMs = current.monotonicMs - previous.monotonicMs;
  const wallClockMs = current.wallClockMs - previous.wallClockMs;
  return monotonicMs > MAX_TIMER_DELAY_MS ? Math.max(monotonicMs, wallClockMs) : monotonicMs;
}

/** Adds the completed loops to `reportedMs`. A restart before the end of a loop completes none. */
export function unwrapPosition(positionMs: number, reportedMs: number, loopMs: number): number {
  const loopCount = Math.floor((positionMs + MAX_JITTER_MS - reportedMs) / loopMs);
  return reportedMs + loopMs * Math.max(0, loopCount);
}

/** Follows `reportedMs`, except for a small step back, which would repeat a phase change. */
export function reconcilePosition(positionMs: number, reportedMs: number): number {
  return positionMs - reportedMs > MAX_JITTER_MS ? reportedMs : Math.max(positionMs, reportedMs);
}

/** Returns the position to draw, given the position drawn `frameMs` earlier. */
export function getFramePosition(
  anchor: PositionAnchor,
  nowMs: number,
  previousSeconds: number,
  frameMs: number,
): number {
  'worklet';
  const ageMs = Math.min(Math.max(0, nowMs - anchor.timestampMs), MAX_ANCHOR_AGE_MS);
  const targetSeconds = anchor.positionSeconds + (anchor.isAdvancing ? ageMs / 1000 : 0);
  const errorSeconds = targetSeconds - previousSeconds;
  if (Math.abs(errorSeconds) * 1000 > MAX_JITTER_MS) {
    return targetSeconds;
  }
  return previousSeconds + errorSeconds * Math.min(1, frameMs / SMOOTHING_TIME_CONSTANT_MS);
}
