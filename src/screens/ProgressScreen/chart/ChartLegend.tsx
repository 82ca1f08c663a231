import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { formatInteger } from '../../../rules/formatting';
import { XP_SERIES, type XpTotals } from '../../../rules/xpChart';
import { describeXpTotals, SERIES_LABELS } from './seriesLabels';

/** Above this text scale the legend has one column instead of two. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.1;

export function ChartLegend({ totals, dayCount }: { totals: XpTotals; dayCount: number }) {
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  const summary = `Last ${dayCount} days: ${describeXpTotals(totals)}`;
  const items = [
    ...XP_SERIES.map(series => ({
      ...SERIES_LABELS[series],
      tone: series,
      xp: totals.xpBySeries[series],
    })),
    {
      label: 'Total',
      icon: 'star-four-points-outline',
      tone: 'accent',
      xp: totals.totalXp,
    } as const,
  ];

  return (
    <View accessible role="img" aria-label={summary} style={styles.legend}>
      {items.map(({ label, icon, tone, xp }) => (
        <View key={label} style={[styles.item, { flexBasis }]}>
          <Icon name={icon} size={16} tone={tone} />
          <AppText variant="small" weight="semiBold" tone={tone} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="small" weight="semiBold">
            {formatInteger(xp)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    rowGap: 4,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  item: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexGrow: 1 },
}));
