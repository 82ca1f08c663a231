import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import type { AchievementStatus } from '../../rules/achievements';
import { formatCount, formatInteger } from '../../rules/formatting';
import type { AchievementMetric } from '../../types/content';
import { AppText } from '../common/AppText';
import { useIsTextLarge } from '../common/useIsTextLarge';
import { AchievementBadge } from './AchievementBadge';

const COLUMN_COUNTS = { compact: 4, detailed: 3 };
const MIN_COLUMN_COUNT = 2;

const REQUIREMENT_FORMATTERS: Record<AchievementMetric, (threshold: number) => string> = {
  quests: threshold => formatCount(threshold, 'quest'),
  streak: threshold => `${threshold}-day streak`,
  level: threshold => `Level ${threshold}`,
  sessions: threshold => formatCount(threshold, 'session'),
  articlesRead: threshold => formatCount(threshold, 'article'),
};

type Variant = keyof typeof COLUMN_COUNTS;

interface TileProps {
  status: AchievementStatus;
  variant: Variant;
  width: DimensionValue;
  /** Fills a row instead of `width`, with the texts beside the badge. */
  isRow: boolean;
}

function AchievementTile({ status, variant, width, isRow }: TileProps) {
  const { title, rule, earnedAt, metricValue } = status;
  const requirement = REQUIREMENT_FORMATTERS[rule.metric](rule.threshold);
  const detail = earnedAt
    ? format(parseISO(earnedAt), 'd MMM yyyy')
    : `${formatInteger(metricValue)} of ${formatInteger(rule.threshold)}`;
  const label = `${title}, ${requirement}, ${earnedAt ? 'earned' : 'locked,'} ${detail}`;
  const align = isRow ? undefined : 'center';

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={isRow ? styles.row : [styles.tile, { width }]}
    >
      <AchievementBadge status={status} />
      <View style={isRow ? styles.rowTexts : styles.tileTexts}>
        <AppText
          variant="small"
          weight="semiBold"
          color={earnedAt ? 'text' : 'secondaryText'}
          align={align}
        >
          {earnedAt || variant === 'detailed' ? title : requirement}
        </AppText>
        {variant === 'detailed' && (
          <>
            <AppText variant="caption" color="secondaryText" align={align}>
              {requirement}
            </AppText>
            <AppText
              variant="caption"
              color={earnedAt ? 'successText' : 'accentText'}
              align={align}
            >
              {detail}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

function getColumnCount(variant: Variant, fontScale: number): number {
  const maxColumnCount = COLUMN_COUNTS[variant];
  return Math.round(maxColumnCount / fontScale) >= maxColumnCount
    ? maxColumnCount
    : MIN_COLUMN_COUNT;
}

interface AchievementGridProps {
  statuses: AchievementStatus[];
  /** `detailed` adds the requirement, and the earned date or the progress. */
  variant: Variant;
}

export function AchievementGrid({ statuses, variant }: AchievementGridProps) {
  const isTextLarge = useIsTextLarge();
  const columnCount = getColumnCount(variant, useWindowDimensions().fontScale);
  // Rounded down, because a row that sums to over 100% by a rounding error would wrap.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {statuses.map(status => (
        <AchievementTile
          key={status.id}
          status={status}
          variant={variant}
          width={width}
          isRow={isTextLarge}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -10 },
  tile: { alignItems: 'center', paddingHorizontal: 2 },
  tileTexts: { alignSelf: 'stretch', marginTop: 6 },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 10,
  },
  rowTexts: { flex: 1 },
});
