import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { DAYS_PER_WEEK, type ActiveRun, type CalendarWeek } from '../../../rules/calendar';
import { radii } from '../../../theme/spacing';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The diameter of today's marker at a font scale of 1. */
const MARKER_SIZE = 28;
const MARKER_MARGIN = 4;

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
  const markerSize = MARKER_SIZE * useWindowDimensions().fontScale;

  function renderDay(day: number | null, column: number) {
    const isActive = day !== null && activeDays.includes(day);
    const isToday = day === currentDay;
    return (
      <View key={column} style={[styles.cell, { height: markerSize + 2 * MARKER_MARGIN }]}>
        {isToday && (
          <View style={[styles.todayMarker, { width: markerSize, height: markerSize }]} />
        )}
        <AppText
          variant="label"
          weight={isActive || isToday ? 'bold' : 'medium'}
          color={isToday ? 'onControl' : 'secondaryText'}
          tone={isActive && !isToday ? 'warning' : undefined}
          align="center"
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
            align="center"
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
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  activeRun: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: tones.warning.fill,
    backgroundColor: tones.warning.tint,
  },
  todayMarker: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.control },
}));
