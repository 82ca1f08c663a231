import type { BreathPhase, Technique } from '../types/content';

export const PHASE_LABELS = { in: 'Inhale', hold: 'Hold', out: 'Exhale' };
export const SIDE_LABELS = { left: 'Left', right: 'Right' };

export interface BreathState extends BreathPhase {
  phaseIndex: number;
  /** Position at which this phase began. */
  startSeconds: number;
  /** Counts down from `seconds` to 1. */
  remainingSeconds: number;
  /** Counts from 1. */
  roundNumber: number;
}

export function getRoundSeconds(pattern: BreathPhase[]): number {
  'worklet';
  return pattern.reduce((total, { seconds }) => total + seconds, 0);
}

/** Returns null for a technique without a pattern, and after its last round. */
export function getBreathState(
  { pattern, rounds }: Technique,
  positionSeconds: number,
): BreathState | null {
  if (pattern === null || rounds === null) {
    return null;
  }
  const roundSeconds = getRoundSeconds(pattern);
  const roundIndex = Math.min(Math.floor(positionSeconds / roundSeconds), rounds - 1);
  let startSeconds = roundIndex * roundSeconds;
  for (const [phaseIndex, phase] of pattern.entries()) {
    const remainingSeconds = Math.ceil(startSeconds + phase.seconds - positionSeconds);
    if (remainingSeconds > 0) {
      return { ...phase, phaseIndex, startSeconds, remainingSeconds, roundNumber: roundIndex + 1 };
    }
    startSeconds += phase.seconds;
  }
  return null;
}

/** Returns the elapsed fraction of the current round, or null after the last round. */
export function getRoundProgress(
  roundSeconds: number,
  roundCount: number,
  positionSeconds: number,
): number | null {
  'worklet';
  const elapsedRounds = positionSeconds / roundSeconds;
  return elapsedRounds < roundCount ? elapsedRounds % 1 : null;
}

/** Returns how far the circle has expanded: 0 after an exhale, easing to 1 after an inhale. */
export function getExpansion(pattern: BreathPhase[], roundProgress: number): number {
  'worklet';
  let offsetSeconds = roundProgress * getRoundSeconds(pattern);
  let expansion = 0;
  for (const { phase, seconds } of pattern) {
    if (offsetSeconds >= 0 && phase !== 'hold') {
      const easedProgress = (1 - Math.cos(Math.PI * Math.min(1, offsetSeconds / seconds))) / 2;
      expansion = phase === 'in' ? easedProgress : 1 - easedProgress;
    }
    offsetSeconds -= seconds;
  }
  return expansion;
}

export function describePhase({ phase, side }: BreathPhase): string {
  return side ? `${PHASE_LABELS[phase]} ${side}` : PHASE_LABELS[phase];
}
