import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewBadge } from '../../../components/articles/NewBadge';
import { TopicRing } from '../../../components/articles/TopicRing';
import { AppText } from '../../../components/common/AppText';
import { TouchableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();
  const summary = useAppSelector(state => selectTopicSummary(state, topic));
  const { counts, hasNewArticle } = summary;
  const { label, tone } = TOPIC_DETAILS[topic];
  const nextStep = describeNextStep(summary);
  const openText = `${counts.open} of ${counts.total} open`;
  const readText = `${counts.read} read`;
  const spokenName = hasNewArticle ? `${label}, new article` : label;
  // Large labels need the full width, so they go below the ring, on a card that covers the trail.
  const Container = isTextLarge ? TouchableCard : Touchable;
  const isMirrored = side === 'right' && !isTextLarge;
  const align = isMirrored ? 'right' : undefined;
  const badgePosition = isTextLarge ? { top: 16, right: 16 } : { top: -3, [side]: -8 };

  return (
    <Container
      testID={`topic-${topic}`}
      accessibilityLabel={`${spokenName}, ${openText}, ${readText}. ${nextStep.text}`}
      onPress={() => navigation.navigate('Topic', { topic })}
      style={[isTextLarge ? styles.card : styles.node, isMirrored && styles.mirroredNode]}
    >
      <TopicRing topic={topic} counts={counts} />
      <View style={!isTextLarge && styles.labels}>
        <AppText variant="heading" align={align}>
          {label}
        </AppText>
        <View style={[styles.counts, isMirrored && styles.mirroredCounts]}>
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
      {hasNewArticle && <NewBadge style={[styles.badge, badgePosition]} />}
    </Container>
  );
});

const styles = StyleSheet.create({
  node: { flexShrink: 1, flexDirection: 'row', gap: 14 },
  card: { width: '100%', gap: 8 },
  mirroredNode: { flexDirection: 'row-reverse' },
  labels: { flexShrink: 1, gap: 2, paddingVertical: 11 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  mirroredCounts: { justifyContent: 'flex-end' },
  badge: { position: 'absolute' },
});
