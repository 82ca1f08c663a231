import { View } from 'react-native';
import { RingLegend } from '../../../components/articles/RingLegend';
import { TopicRing } from '../../../components/articles/TopicRing';
import { AppText } from '../../../components/common/AppText';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { TOPIC_DETAILS } from '../../../content/topics';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { selectTopicSummary } from '../../../store/articles/selectors';
import { radii } from '../../../theme/spacing';
import type { Topic } from '../../../types/content';

export function TopicPanel({ topic }: { topic: Topic }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { counts } = useAppSelector(state => selectTopicSummary(state, topic));
  const { description, tone } = TOPIC_DETAILS[topic];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={[styles.introduction, !isTextLarge && styles.row]}>
        <TopicRing topic={topic} counts={counts} />
        <AppText align={isTextLarge ? 'center' : undefined} style={styles.description}>
          {description}
        </AppText>
      </View>
      <View style={styles.legend}>
        <RingLegend counts={counts} tone={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 12, marginBottom: 6, padding: 14, borderRadius: radii.sheet },
  introduction: { alignItems: 'center', gap: 14 },
  row: { flexDirection: 'row' },
  description: { flexShrink: 1 },
  legend: { paddingVertical: 9, borderRadius: radii.block, backgroundColor: colors.card },
}));
