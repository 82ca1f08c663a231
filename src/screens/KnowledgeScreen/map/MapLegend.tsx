import { StyleSheet } from 'react-native';
import { RingLegend } from '../../../components/articles/RingLegend';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { useAppSelector } from '../../../hooks/store';
import { selectArticleCounts } from '../../../store/articles/selectors';
import { SCREEN_PADDING } from '../../../theme/spacing';

export function MapLegend() {
  const counts = useAppSelector(selectArticleCounts);
  return (
    <Card style={styles.card}>
      <AppText variant="label" align="center">
        {counts.locked > 0
          ? 'Each dash is an article. Quests open more.'
          : 'Each dash is an article, and you’ve opened them all.'}
      </AppText>
      <RingLegend counts={counts} tone="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_PADDING },
});
