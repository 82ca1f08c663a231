import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { DAYS_PER_WEEK } from '../../../rules/calendar';
import { formatDayLabel } from '../../../rules/dayLabels';
import { XP_SERIES, type XpBar } from '../../../rules/xpChart';
import { selectToday } from '../../../store/profile/selectors';
import { createSeriesPath } from './barGeometry';
import { chartTextProps, DateAxis, WeekdayAxis } from './ChartAxes';
import { describeXpTotals } from './seriesLabels';

const INITIAL_WIDTH = 326;
const MAX_BAR_HEIGHT = 96;
/** Includes room for a label above the tallest bar. */
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 22;
/** Keeps a single quest from filling the whole height. */
const MIN_SCALE_XP = 50;

export function StackedBarChart({ bars }: { bars: XpBar[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const today = useAppSelector(selectToday);
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const isWeek = bars.length === DAYS_PER_WEEK;
  const highestXp = Math.max(...bars.map(bar => bar.totalXp));
  const scaleXp = Math.max(MIN_SCALE_XP, highestXp);
  const plot = { width, height: PLOT_HEIGHT, heightPerXp: MAX_BAR_HEIGHT / scaleXp };

  return (
    <View onLayout={onLayout}>
      {highestXp === 0 ? (
        <View style={styles.empty}>
          <AppText color="secondaryText" align="center">
            Finish a quest or a technique, and today’s bar will start to grow.
          </AppText>
        </View>
      ) : (
        <View style={styles.plot}>
          {!isWeek && (
            <View aria-hidden style={styles.scaleLine}>
              <AppText {...chartTextProps}>{`${scaleXp} XP`}</AppText>
            </View>
          )}
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            {XP_SERIES.map(series => (
              <Path
                key={series}
                d={createSeriesPath(bars, series, plot)}
                fill={tones[series].fill}
              />
            ))}
          </Svg>
          {bars.map(bar => (
            <View
              key={bar.date}
              testID="chart-bar"
              accessible
              role="img"
              aria-label={`${formatDayLabel(bar.date, today)}: ${describeXpTotals(bar)}`}
              style={[styles.column, { paddingBottom: bar.totalXp * plot.heightPerXp + 2 }]}
            >
              {isWeek && bar.totalXp > 0 && <AppText {...chartTextProps}>{bar.totalXp}</AppText>}
            </View>
          ))}
        </View>
      )}
      <View aria-hidden style={styles.axis}>
        {isWeek ? (
          <WeekdayAxis bars={bars} today={today} />
        ) : (
          <DateAxis bars={bars} today={today} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT, flexDirection: 'row' },
  empty: { minHeight: PLOT_HEIGHT, justifyContent: 'center', paddingHorizontal: 24 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scaleLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: MAX_BAR_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 5,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
