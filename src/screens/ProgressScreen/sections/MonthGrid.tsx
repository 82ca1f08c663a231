import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { DAYS_PER_WEEK, type ActiveRun, type CalendarWeek } from '../../../rules/calendar';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Seven columns must fit the narrowest phone. */
const cellTextProps = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

interface MonthGridProps {
  accessibilityLabel: string;
  weeks: CalendarWeek[];
  activeDays: number[];
  /** Today's day of the month, if the grid shows the current month. */
  currentDay?: number;
}

function getRunBounds({ firstColumn, dayCount }: ActiveRun) {
  const columnPercent = 100 / DAYS_PER_WEEK;
  return {
    left: `${firstColumn * columnPercent}%`,
    width: `${dayCount * columnPercent}%`,
  } as const;
}

export function MonthGrid({ accessibilityLabel, weeks, activeDays, currentDay }: MonthGridProps) {
  const styles = useStyles();

  function renderDay(day: number | null, column: number) {
    const isActive = day !== null && activeDays.includes(day);
    const isToday = day === currentDay;
    return (
      <View key={column} style={styles.cell}>
        {isToday && <View style={styles.todayMarker} />}
        <AppText
          variant="label"
          weight={isActive || isToday ? 'bold' : 'medium'}
          color={isToday ? 'onControl' : 'secondaryText'}
          tone={isActive && !isToday ? 'warning' : undefined}
          {...cellTextProps}
        >
          {day}
        </AppText>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.grid}>
      <View style={styles.week}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="caption"
            color="secondaryText"
            style={styles.weekday}
            {...cellTextProps}
          >
            {name}
          </AppText>
        ))}
      </View>
      {weeks.map(({ days, activeRuns }, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {activeRuns.map(run => (
            <View key={run.firstColumn} style={[styles.activeRun, getRunBounds(run)]} />
          ))}
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  grid: { gap: 6 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, height: 36, alignItems: 'center', justifyContent: 'center' },
  activeRun: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: tones.warning.fill,
    backgroundColor: tones.warning.tint,
  },
  todayMarker: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.control,
  },
}));
