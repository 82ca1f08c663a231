import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { DAYS_PER_WEEK } from '../../../rules/calendar';
import { XP_SERIES, type XpBar } from '../../../rules/xpChart';
import type { LocalDate } from '../../../types/fields';
import { createSeriesPath } from './barGeometry';
import { chartTextProps } from './ChartAxes';
import { describeBar } from './seriesLabels';

const MAX_BAR_HEIGHT = 96;
/** The height reserved for a label above the tallest bar, at a font scale of 1. */
const LABEL_HEIGHT = 22;

interface VerticalBarsProps {
  bars: XpBar[];
  today: LocalDate;
  /** The XP of a bar of the maximum height. */
  scaleXp: number;
  width: number;
}

export function VerticalBars({ bars, today, scaleXp, width }: VerticalBarsProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const height = MAX_BAR_HEIGHT + LABEL_HEIGHT * useWindowDimensions().fontScale;
  const isWeek = bars.length === DAYS_PER_WEEK;
  const plot = { width, height, heightPerXp: MAX_BAR_HEIGHT / scaleXp };

  return (
    <View style={[styles.plot, { height }]}>
      {!isWeek && (
        <View aria-hidden style={styles.scaleLine}>
          <AppText {...chartTextProps}>{`${scaleXp} XP`}</AppText>
        </View>
      )}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {XP_SERIES.map(series => (
            <Path key={series} d={createSeriesPath(bars, series, plot)} fill={tones[series].fill} />
          ))}
        </Svg>
      </View>
      {bars.map(bar => (
        <View
          key={bar.date}
          testID="chart-bar"
          accessible
          role="img"
          aria-label={describeBar(bar, today)}
          style={[styles.column, { paddingBottom: bar.totalXp * plot.heightPerXp + 2 }]}
        >
          {isWeek && bar.totalXp > 0 && <AppText {...chartTextProps}>{bar.totalXp}</AppText>}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scaleLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: MAX_BAR_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
