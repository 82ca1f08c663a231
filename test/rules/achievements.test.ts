import { ACHIEVEMENTS } from '../../src/content/achievements';
import {
  findNewAchievements,
  listAchievementStatuses,
  pickFeaturedAchievements,
} from '../../src/rules/achievements';
import { NOW } from '../support/records';

const INITIAL_METRICS = { quests: 0, streak: 0, level: 1, sessions: 0, articlesRead: 0 };

function findEarnedRows(metrics) {
  return findNewAchievements(ACHIEVEMENTS, [], { ...INITIAL_METRICS, ...metrics }, NOW);
}

function listFeaturedIds(metrics, earnedRows = findEarnedRows(metrics)) {
  const statuses = listAchievementStatuses(ACHIEVEMENTS, earnedRows, {
    ...INITIAL_METRICS,
    ...metrics,
  });
  return pickFeaturedAchievements(statuses, 4).map(status => status.id);
}

test.each([
  ['quests', [1, 10, 25, 50, 100, 250, 500, 1000]],
  ['streak', [3, 7, 14, 30, 60, 100, 180, 365]],
  ['level', [2, 3, 5, 7, 10, 15, 20, 24]],
  ['sessions', [1, 5, 15, 30, 75, 150, 300]],
  ['articlesRead', [1, 5, 10, 25, 50, 100, 130]],
])('the %s metric earns one achievement at each of %j', (metric, thresholds) => {
  thresholds.forEach((threshold, index) => {
    expect(findEarnedRows({ [metric]: threshold - 1 })).toHaveLength(index);
    expect(findEarnedRows({ [metric]: threshold })).toHaveLength(index + 1);
  });
});

test.each(['id', 'title', 'icon'])('each of the 38 achievements has a unique %s', field => {
  expect(new Set(ACHIEVEMENTS.map(achievement => achievement[field])).size).toBe(38);
});

test('the featured achievements are the three latest and the nearest locked one', () => {
  const earnedRows = [
    { achievementId: 'quests-1', earnedAt: '2026-10-02T08:00:00.000Z' },
    { achievementId: 'streak-3', earnedAt: '2026-10-04T08:00:00.000Z' },
    { achievementId: 'level-2', earnedAt: '2026-10-03T08:00:00.000Z' },
    { achievementId: 'sessions-1', earnedAt: '2026-10-01T08:00:00.000Z' },
  ];
  const metrics = { quests: 6, streak: 3, level: 2, sessions: 4 };

  expect(listFeaturedIds(metrics, earnedRows)).toEqual([
    'quests-1',
    'level-2',
    'streak-3',
    'sessions-5',
  ]);
});

test('a new user is shown the first achievement of four metrics', () => {
  expect(listFeaturedIds({})).toEqual(['quests-1', 'streak-3', 'level-2', 'sessions-1']);
});

test('four achievements are featured after all are earned', () => {
  const metrics = { quests: 1000, streak: 365, level: 24, sessions: 300, articlesRead: 130 };

  expect(listFeaturedIds(metrics)).toHaveLength(4);
});
