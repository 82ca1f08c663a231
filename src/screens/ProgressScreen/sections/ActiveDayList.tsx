import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/common/Tag';
import { groupConsecutiveDays, type DayRange } from '../../../rules/calendar';
import { parseLocalDate, shiftDate } from '../../../rules/dates';
import type { LocalDate } from '../../../types/fields';

interface ActiveDayListProps {
  accessibilityLabel: string;
  monthStart: LocalDate;
  /** Days of the month, in ascending order. */
  activeDays: number[];
}

/** Returns "Fri 2" or "Wed 7 – Tue 13". */
function formatRange({ firstDay, lastDay }: DayRange, monthStart: LocalDate): string {
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  return days
    .map(day => format(parseLocalDate(shiftDate(monthStart, day - 1)), 'EEE d'))
    .join(' – ');
}

/** The active days of a month as ranges, for text that is too large for seven columns. */
export function ActiveDayList({ accessibilityLabel, monthStart, activeDays }: ActiveDayListProps) {
  if (activeDays.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.list}>
      {groupConsecutiveDays(activeDays).map(range => (
        <Tag
          key={range.firstDay}
          tone="warning"
          icon="fire"
          label={formatRange(range, monthStart)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
