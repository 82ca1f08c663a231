import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AchievementGrid } from '../../../components/achievements/AchievementGrid';
import { formatEarnedCount } from '../../../components/achievements/formatEarnedCount';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../hooks/store';
import { selectAchievementStatuses } from '../../../store/achievements/selectors';
import { CARD_GAP } from '../../../theme/spacing';
import type { AchievementMetric } from '../../../types/content';

export interface MetricGroup {
  metric: AchievementMetric;
  title: string;
}

export const MetricCard = memo(function MetricCardView({ metric, title }: MetricGroup) {
  const statuses = useAppSelector(selectAchievementStatuses).filter(
    status => status.rule.metric === metric,
  );
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} count={formatEarnedCount(statuses)} />
      <AchievementGrid statuses={statuses} variant="detailed" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
});
