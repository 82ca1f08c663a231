import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewBadge } from '../../../components/articles/NewBadge';
import { TopicRing } from '../../../components/articles/TopicRing';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { TOPIC_DETAILS } from '../../../content/topics';
import { useAppSelector } from '../../../hooks/store';
import type { TopicSummary } from '../../../rules/articleProgress';
import { formatRequirement } from '../../../rules/unlocks';
import { selectTopicSummary } from '../../../store/articles/selectors';
import type { IconName, Topic } from '../../../types/content';
import type { Side } from './mapGeometry';

function describeNextStep(summary: TopicSummary): { icon: IconName; text: string } {
  if (summary.nextUnlockRule) {
    return { icon: 'lock-outline', text: `Next at ${formatRequirement(summary.nextUnlockRule)}` };
  }
  return summary.counts.unread > 0
    ? { icon: 'book-open-outline', text: `${summary.counts.unread} left to read` }
    : { icon: 'check-circle-outline', text: 'All read' };
}

export const TopicNode = memo(({ topic, side }: { topic: Topic; side: Side }) => {
  const navigation = useNavigation();
  const summary = useAppSelector(state => selectTopicSummary(state, topic));
  const { counts, hasNewArticle } = summary;
  const { label, tone } = TOPIC_DETAILS[topic];
  const nextStep = describeNextStep(summary);
  const openText = `${counts.open} of ${counts.total} open`;
  const readText = `${counts.read} read`;
  const spokenName = hasNewArticle ? `${label}, new article` : label;
  const align = side === 'right' ? 'right' : undefined;

  return (
    <Touchable
      testID={`topic-${topic}`}
      accessibilityLabel={`${spokenName}, ${openText}, ${readText}. ${nextStep.text}`}
      onPress={() => navigation.navigate('Topic', { topic })}
      style={[styles.node, side === 'right' && styles.mirroredNode]}
    >
      <TopicRing topic={topic} counts={counts} />
      <View style={styles.labels}>
        {/* Above this multiplier "management" breaks mid-word on a 320 dp screen. */}
        <AppText variant="heading" align={align} maxFontSizeMultiplier={1.7}>
          {label}
        </AppText>
        <View style={[styles.counts, side === 'right' && styles.mirroredCounts]}>
          <AppText variant="small" weight="semiBold" tone={tone}>
            {`${openText} ·`}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {readText}
          </AppText>
        </View>
        <AppText variant="small" color="secondaryText" align={align}>
          <Icon name={nextStep.icon} size={13} />
          {` ${nextStep.text}`}
        </AppText>
      </View>
      {hasNewArticle && <NewBadge style={[styles.badge, { [side]: -8 }]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  node: { flexShrink: 1, flexDirection: 'row', gap: 14 },
  mirroredNode: { flexDirection: 'row-reverse' },
  labels: { flexShrink: 1, gap: 2, paddingVertical: 11 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  mirroredCounts: { justifyContent: 'flex-end' },
  badge: { position: 'absolute', top: -3 },
});
