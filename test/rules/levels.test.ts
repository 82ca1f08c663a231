import {
  getBranchFullness,
  getLevelProgress,
  getNextTreeStage,
  getTreeStage,
} from '../../src/rules/levels';

test.each([
  [0, 1, 0, 100],
  [99, 1, 99, 100],
  [100, 2, 0, 200],
  [107, 2, 7, 200],
  [299, 2, 199, 200],
  [300, 3, 0, 300],
  [27_600, 24, 0, 2400],
])('%i XP is level %i with %i of %i XP', (totalXp, level, xpIntoLevel, xpForLevel) => {
  expect(getLevelProgress(totalXp)).toEqual({ level, xpIntoLevel, xpForLevel });
});

test.each([
  [1, 1, 'Sprout'],
  [2, 2, 'Seedling'],
  [3, 4, 'Sapling'],
  [5, 6, 'Young tree'],
  [7, 8, 'Branching out'],
  [9, 11, 'In leaf'],
  [12, 15, 'In bloom'],
  [16, 19, 'Bearing fruit'],
  [20, 23, 'Deep-rooted'],
  [24, 80, 'Evergreen'],
])('levels %i to %i have the stage %s', (firstLevel, lastLevel, expectedName) => {
  expect(getTreeStage(firstLevel).name).toBe(expectedName);
  expect(getTreeStage(lastLevel).name).toBe(expectedName);
});

test.each([
  [0, 100, 'Seedling'],
  [299, 1, 'Sapling'],
  [300, 700, 'Young tree'],
  [27_599, 1, 'Evergreen'],
])('%i XP is %i XP short of %s', (totalXp, remainingXp, name) => {
  expect(getNextTreeStage(totalXp)).toMatchObject({ name, remainingXp });
});

test('the last stage has no next stage', () => {
  expect(getNextTreeStage(27_600)).toBeNull();
});

test('branch fullness is relative to the category with the most quests', () => {
  const questCounts = { physical: 12, mental: 6, emotional: 0, spiritual: 3 };
  const fullness = Object.keys(questCounts).map(category =>
    getBranchFullness(questCounts, category),
  );

  expect(fullness).toEqual([1, 0.5, 0, 0.25]);
});

test('branch fullness is 0 before the first quest', () => {
  expect(getBranchFullness({ physical: 0, mental: 0, emotional: 0, spiritual: 0 }, 'mental')).toBe(
    0,
  );
});
