import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { DAYS_PER_WEEK } from '../../../rules/calendar';
import type { XpBar } from '../../../rules/xpChart';
import { selectToday } from '../../../store/profile/selectors';
import { DateAxis, WEEKDAY_LABEL_WIDTH, WeekdayAxis } from './ChartAxes';
import { HorizontalBars } from './HorizontalBars';
import { VerticalBars } from './VerticalBars';

const INITIAL_WIDTH = 326;
/** Keeps a single quest from filling the whole scale. */
const MIN_SCALE_XP = 50;

export function StackedBarChart({ bars }: { bars: XpBar[] }) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const isWeek = bars.length === DAYS_PER_WEEK;
  const isHorizontal = isWeek && width / DAYS_PER_WEEK < WEEKDAY_LABEL_WIDTH * fontScale;
  const highestXp = Math.max(...bars.map(bar => bar.totalXp));
  const scaleXp = Math.max(MIN_SCALE_XP, highestXp);
  const Axis = isWeek ? WeekdayAxis : DateAxis;

  function renderPlot() {
    if (highestXp === 0) {
      return (
        <View style={styles.empty}>
          <AppText color="secondaryText" align="center">
            Finish a quest or a technique, and today’s bar will start to grow.
          </AppText>
        </View>
      );
    }
    return isHorizontal ? (
      <HorizontalBars bars={bars} today={today} scaleXp={scaleXp} />
    ) : (
      <VerticalBars bars={bars} today={today} scaleXp={scaleXp} width={width} />
    );
  }

  return (
    <View onLayout={onLayout}>
      {renderPlot()}
      {!isHorizontal && (
        <View aria-hidden style={styles.axis}>
          <Axis bars={bars} today={today} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { minHeight: 118, justifyContent: 'center', paddingHorizontal: 24 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 5,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
