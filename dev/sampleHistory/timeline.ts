import { combineDateAndTime, shiftDate, toLocalDate } from '../../src/rules/dates';

const TIMES_OF_DAY = ['07:40', '12:25', '18:10', '21:35'];

/** Spreads `rowCount` rows evenly over the `dayCount` days before today. */
export function createTimeline(rowCount: number, dayCount: number) {
  const today = toLocalDate(new Date());
  return Array.from({ length: rowCount }, (_, index) => {
    const date = shiftDate(today, Math.floor((index * dayCount) / rowCount) - dayCount);
    const time = combineDateAndTime(date, getCyclicItem(TIMES_OF_DAY, index));
    const id = `${time.getTime().toString(36)}-${index.toString(36)}-demo`;
    return { id, date, timestamp: time.toISOString() };
  });
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}
