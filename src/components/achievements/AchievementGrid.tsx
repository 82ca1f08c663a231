import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import type { AchievementStatus } from '../../rules/achievements';
import { formatCount, formatInteger } from '../../rules/formatting';
import type { AchievementMetric } from '../../types/content';
import { AppText } from '../common/AppText';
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
}

function AchievementTile({ status, variant, width }: TileProps) {
  const { title, rule, earnedAt, metricValue } = status;
  const requirement = REQUIREMENT_FORMATTERS[rule.metric](rule.threshold);
  const detail = earnedAt
    ? format(parseISO(earnedAt), 'd MMM yyyy')
    : `${formatInteger(metricValue)} of ${formatInteger(rule.threshold)}`;
  const label = `${title}, ${requirement}, ${earnedAt ? 'earned' : 'locked,'} ${detail}`;

  return (
    <View accessible role="img" aria-label={label} style={[styles.tile, { width }]}>
      <AchievementBadge status={status} />
      <AppText
        variant="small"
        weight="semiBold"
        color={earnedAt ? 'text' : 'secondaryText'}
        align="center"
        style={styles.title}
      >
        {earnedAt || variant === 'detailed' ? title : requirement}
      </AppText>
      {variant === 'detailed' && (
        <>
          <AppText variant="caption" color="secondaryText" align="center">
            {requirement}
          </AppText>
          <AppText variant="caption" color={earnedAt ? 'successText' : 'accentText'} align="center">
            {detail}
          </AppText>
        </>
      )}
    </View>
  );
}

interface AchievementGridProps {
  statuses: AchievementStatus[];
  /** `detailed` adds the requirement, and the earned date or the progress. */
  variant: Variant;
}

export function AchievementGrid({ statuses, variant }: AchievementGridProps) {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(COLUMN_COUNTS[variant] / fontScale));
  // Rounded down, because a row that sums to over 100% by a rounding error would wrap.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {statuses.map(status => (
        <AchievementTile key={status.id} status={status} variant={variant} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -10 },
  tile: { alignItems: 'center', paddingHorizontal: 2 },
  title: { marginTop: 6 },
});
