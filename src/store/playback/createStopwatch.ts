import { getElapsedMs, type ClockReading } from '../../rules/playbackPosition';

// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number };

function readClocks(): ClockReading {
  return { monotonicMs: performance.now(), wallClockMs: Date.now() };
}

/** Returns a function that measures the milliseconds since its previous call. */
export function createStopwatch(): () => number {
  let reading = readClocks();

  return function measureElapsedMs() {
    const previousReading = reading;
    reading = readClocks();
    return getElapsedMs(previousReading, reading);
  };
}
