import fc from 'fast-check';
import { QUEST_TEMPLATES_BY_ID } from '../../src/content/quests';
import { createXpChart } from '../../src/rules/xpChart';
import {
  activityRowsArbitrary,
  dayOffsetArbitrary,
  getDateAtOffset,
} from '../support/activityArbitraries';

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumEarnedXp({ dailyQuests, techniqueSessions }, dates) {
  const rewardedRows = [
    ...dailyQuests.filter(({ status }) => status === 'done'),
    ...techniqueSessions,
  ];
  return sumValues(rewardedRows.filter(row => dates.includes(row.date)).map(row => row.xpAwarded));
}

function assertForAllCharts(checkChart) {
  const property = fc.property(
    activityRowsArbitrary,
    dayOffsetArbitrary,
    fc.constantFrom(7, 30),
    (rows, lastOffset, dayCount) => {
      const dates = Array.from({ length: dayCount }, (_, index) =>
        getDateAtOffset(lastOffset - dayCount + 1 + index),
      );
      const chart = createXpChart(rows, QUEST_TEMPLATES_BY_ID, dates.at(-1), dayCount);
      checkChart({ chart, rows, dates });
    },
  );
  fc.assert(property, { seed: 1 });
}

test('the bars add up to the XP earned in their range', () => {
  assertForAllCharts(({ chart, rows, dates }) => {
    const segments = chart.bars.flatMap(bar => Object.values(bar.xpBySeries));
    expect(sumValues(segments)).toBe(sumEarnedXp(rows, dates));
  });
});

test('each date of the range has one bar with the XP of that date', () => {
  assertForAllCharts(({ chart, rows, dates }) => {
    expect(chart.bars).toMatchObject(
      dates.map(date => ({ date, totalXp: sumEarnedXp(rows, [date]) })),
    );
  });
});

test('each series total is the sum of its segments', () => {
  assertForAllCharts(({ chart }) => {
    for (const [series, totalXp] of Object.entries(chart.xpBySeries)) {
      expect(totalXp).toBe(sumValues(chart.bars.map(bar => bar.xpBySeries[series])));
    }
  });
});
