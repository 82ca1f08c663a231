import { getTechnique } from '../../src/content/techniques';
import { getBreathState, getExpansion, getRoundProgress } from '../../src/rules/breathing';

const fourSevenEight = getTechnique('four-seven-eight');

test.each([
  [0, 'in', 4, 1],
  [3.9, 'in', 1, 1],
  [4, 'hold', 7, 1],
  [5, 'hold', 6, 1],
  [11, 'out', 8, 1],
  [18.9, 'out', 1, 1],
  [19, 'in', 4, 2],
  [75, 'out', 1, 4],
])(
  '4-7-8 at %d s is "%s" with %d s left in round %d',
  (seconds, phase, remainingSeconds, roundNumber) => {
    expect(getBreathState(fourSevenEight, seconds)).toMatchObject({
      phase,
      remainingSeconds,
      roundNumber,
    });
  },
);

test('there is no phase after the last round', () => {
  expect(getBreathState(fourSevenEight, 76)).toBeNull();
});

test('a technique without a pattern has no phase', () => {
  expect(getBreathState(getTechnique('grounding'), 0)).toBeNull();
});

test('alternate-nostril breathing names the side of each phase', () => {
  const technique = getTechnique('alternate-nostril');
  const sides = [0, 4, 8, 12].map(seconds => getBreathState(technique, seconds).side);

  expect(sides).toEqual(['left', 'right', 'right', 'left']);
});

test.each([
  [4, 0.25],
  [24, 0.5],
  [32, null],
])('at %d s of two 16-second rounds the ring progress is %s', (seconds, expected) => {
  expect(getRoundProgress(16, 2, seconds)).toBe(expected);
});

test.each([
  [0, 0],
  [2, 0.5],
  [4, 1],
  [7, 1],
  [10, 0.5],
  [14, 0],
])('at %d s of box breathing the expansion is %d', (seconds, expected) => {
  expect(getExpansion(getTechnique('box-breathing').pattern, seconds / 16)).toBeCloseTo(expected);
});
