import { StyleSheet, View } from 'react-native';
import { ARTICLE_STATUSES, type ArticleCounts } from '../../rules/articleProgress';
import type { ToneName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { useStatusPaints } from './useStatusPaints';

const STATUS_LABELS = { read: 'read', unread: 'to read', locked: 'locked' };

/** Names the three kinds of ring dash, each with its count. */
export function RingLegend({ counts, tone }: { counts: ArticleCounts; tone: ToneName }) {
  const paints = useStatusPaints(tone);
  return (
    <View style={styles.legend}>
      {ARTICLE_STATUSES.map(status => {
        const { color, opacity } = paints[status];
        return (
          <View key={status} style={styles.item}>
            <View style={[styles.dash, { backgroundColor: color, opacity }]} />
            <AppText variant="small" color="secondaryText">
              {`${counts[status]} ${STATUS_LABELS[status]}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dash: { width: 13, height: 5, borderRadius: 2.5 },
});
