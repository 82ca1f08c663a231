import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useTheme } from '../../../contexts/ThemeContext';
import { XP_SERIES, type XpBar } from '../../../rules/xpChart';
import type { LocalDate } from '../../../types/fields';
import { SEGMENT_GAP } from './barGeometry';
import { AxisLabel, chartTextProps, WEEKDAY_LABEL_WIDTH } from './ChartAxes';
import { describeBar } from './seriesLabels';

/** The width of three digits at a font scale of 1. */
const VALUE_LABEL_WIDTH = 23;

interface HorizontalBarsProps {
  bars: XpBar[];
  today: LocalDate;
  /** The XP of a bar that fills its row. */
  scaleXp: number;
}

/** The week as one row per day, for text that is too large for seven columns. */
export function HorizontalBars({ bars, today, scaleXp }: HorizontalBarsProps) {
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();

  return bars.map(bar => (
    <View
      key={bar.date}
      testID="chart-bar"
      accessible
      role="img"
      aria-label={describeBar(bar, today)}
      style={styles.row}
    >
      <AxisLabel
        date={bar.date}
        today={today}
        pattern="EEE"
        style={{ minWidth: WEEKDAY_LABEL_WIDTH * fontScale }}
      />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * bar.totalXp) / scaleXp}%` }]}>
          {XP_SERIES.filter(series => bar.xpBySeries[series] > 0).map(series => (
            <View
              key={series}
              style={[
                styles.segment,
                { flex: bar.xpBySeries[series], backgroundColor: tones[series].fill },
              ]}
            />
          ))}
        </View>
      </View>
      <AppText
        {...chartTextProps}
        align="right"
        style={{ minWidth: VALUE_LABEL_WIDTH * fontScale }}
      >
        {bar.totalXp}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 6 },
  track: { flex: 1 },
  bar: { flexDirection: 'row', gap: SEGMENT_GAP },
  segment: { height: 18, borderRadius: 4 },
});
