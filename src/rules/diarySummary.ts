import type { DiaryEntry } from '../types/diary';
import { formatCount } from './formatting';

/** A trap that was chosen only once is not a pattern. */
const MIN_RECURRING_TRAP_COUNT = 2;

/** Rounded averages. Both are 0 if `entries` is empty. */
export function computeAverageIntensities(entries: DiaryEntry[]) {
  let totalBefore = 0;
  let totalAfter = 0;
  for (const entry of entries) {
    totalBefore += entry.intensityBefore;
    totalAfter += entry.intensityAfter;
  }
  const divisor = Math.max(entries.length, 1);
  return { before: Math.round(totalBefore / divisor), after: Math.round(totalAfter / divisor) };
}

/** Returns the member of `traps` that most entries name. On a tie the first one wins. */
export function findRecurringTrap<Trap extends { id: string }>(
  entries: DiaryEntry[],
  traps: Trap[],
): Trap | undefined {
  const countsById = new Map<string, number>();
  for (const entry of entries) {
    for (const trapId of entry.thinkingTraps) {
      countsById.set(trapId, (countsById.get(trapId) ?? 0) + 1);
    }
  }
  const counts = traps.map(trap => countsById.get(trap.id) ?? 0);
  const maxCount = Math.max(...counts);
  return maxCount >= MIN_RECURRING_TRAP_COUNT ? traps[counts.indexOf(maxCount)] : undefined;
}

/** Returns a sentence for the user. An unchanged or higher intensity is never worded as failure. */
export function describeIntensityChange(before: number, after: number): string {
  if (after < before) {
    return `Feelings have eased by about ${formatCount(before - after, 'point')} as you wrote.`;
  }
  return after === before
    ? 'Feelings often take a while to shift. Writing them down is a step in itself.'
    : 'Looking closely can stir a feeling up for a while. The honest number is the useful one.';
}
