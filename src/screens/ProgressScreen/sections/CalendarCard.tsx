import { format } from 'date-fns/format';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { useAppSelector } from '../../../hooks/store';
import { getDayOfMonth, getMonthStart, shiftMonth } from '../../../rules/calendar';
import { parseLocalDate } from '../../../rules/dates';
import { formatCount } from '../../../rules/formatting';
import { selectMonthCalendar } from '../../../store/activity/selectors';
import { selectFirstActiveDate } from '../../../store/quests/historySelectors';
import { selectQuestSetDate, selectToday } from '../../../store/profile/selectors';
import type { LocalDate } from '../../../types/fields';
import { ActiveDayList } from './ActiveDayList';
import { MonthGrid } from './MonthGrid';
import { SectionCard } from './SectionCard';

function formatMonth(monthStart: LocalDate): string {
  return format(parseLocalDate(monthStart), 'MMMM yyyy');
}

export function CalendarCard() {
  const isTextLarge = useIsTextLarge();
  const today = useAppSelector(selectToday);
  const firstDate = useAppSelector(selectFirstActiveDate) ?? today;
  const lastDate = useAppSelector(selectQuestSetDate);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = shiftMonth(getMonthStart(today), monthOffset);
  const { weeks, activeDays } = useAppSelector(state => selectMonthCalendar(state, monthStart));
  const title = formatMonth(monthStart);
  const activeDaysLabel = `Active days in ${title}: ${activeDays.join(', ') || 'none'}`;
  const isFirstMonth = monthStart <= getMonthStart(firstDate);
  const isLastMonth = monthStart >= getMonthStart(lastDate);

  function stepMonth(monthCount: number) {
    setMonthOffset(monthOffset + monthCount);
    AccessibilityInfo.announceForAccessibility(formatMonth(shiftMonth(monthStart, monthCount)));
  }

  const monthButtons = (
    <View style={styles.buttons}>
      <IconButton
        testID="previous-month"
        isRepeatable
        icon="chevron-left"
        accessibilityLabel="Previous month"
        disabled={isFirstMonth}
        onPress={() => stepMonth(-1)}
        style={isFirstMonth && styles.disabled}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        accessibilityLabel="Next month"
        disabled={isLastMonth}
        onPress={() => stepMonth(1)}
        style={isLastMonth && styles.disabled}
      />
    </View>
  );

  return (
    <SectionCard title={title} control={monthButtons}>
      {isTextLarge ? (
        <ActiveDayList
          accessibilityLabel={activeDaysLabel}
          monthStart={monthStart}
          activeDays={activeDays}
        />
      ) : (
        <MonthGrid
          accessibilityLabel={activeDaysLabel}
          weeks={weeks}
          activeDays={activeDays}
          currentDay={monthOffset === 0 ? getDayOfMonth(today) : undefined}
        />
      )}
      <AppText variant="small" color="secondaryText">
        {activeDays.length > 0
          ? `${formatCount(activeDays.length, 'active day')}. One quest is enough to count.`
          : 'A day lights up when you finish a quest.'}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -12 },
  disabled: { opacity: 0.3 },
});
