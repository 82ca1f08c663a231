import { THINKING_TRAPS } from '../../src/content/thinkingTraps';
import {
  computeAverageIntensities,
  describeIntensityChange,
  findRecurringTrap,
} from '../../src/rules/diarySummary';
import { createDiaryRecord } from '../support/records';

function findRecurringTrapId(...trapIdLists) {
  const entries = trapIdLists.map(thinkingTraps => createDiaryRecord({ thinkingTraps }));
  return findRecurringTrap(entries, THINKING_TRAPS)?.id;
}

test('intensities are averaged to whole numbers', () => {
  const entries = [
    createDiaryRecord({ intensityBefore: 80, intensityAfter: 40 }),
    createDiaryRecord({ intensityBefore: 65, intensityAfter: 30 }),
  ];

  expect(computeAverageIntensities(entries)).toEqual({ before: 73, after: 35 });
});

test('a fall in intensity is given in points', () => {
  expect(describeIntensityChange(80, 40)).toContain('eased by about 40 points');
});

test.each([
  ['no change', 50, 'a step in itself'],
  ['a rise', 70, 'The honest number is the useful one'],
])('%s in intensity gets reassurance', (_change, after, expectedText) => {
  expect(describeIntensityChange(50, after)).toContain(expectedText);
});

test('a trap chosen only once does not recur', () => {
  expect(findRecurringTrapId(['filtering'], ['labelling'])).toBeUndefined();
});

test('the recurring trap is the most frequent known one', () => {
  const trapId = findRecurringTrapId(
    ['unknown', 'labelling'],
    ['unknown', 'labelling'],
    ['unknown', 'filtering'],
  );

  expect(trapId).toBe('labelling');
});
