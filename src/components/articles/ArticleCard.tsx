import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOPIC_DETAILS } from '../../content/topics';
import type { ArticleEntry } from '../../rules/articleProgress';
import { formatCount } from '../../rules/formatting';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { useIsTextLarge } from '../common/useIsTextLarge';
import { NewBadge } from './NewBadge';

/** A card that opens an unlocked article. */
export const ArticleCard = memo(({ article, status, isNew }: ArticleEntry) => {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { id, title, summary, topic, readMinutes } = article;
  const { label, icon, tone } = TOPIC_DETAILS[topic];
  const readingTime = formatCount(readMinutes, 'minute');
  return (
    <TouchableCard
      testID={`article-${id}`}
      accessibilityLabel={`${title}, ${label}, ${readingTime}, ${isNew ? 'new' : status}`}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('Article', { articleId: id })}
      style={styles.card}
    >
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={38} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {summary}
        </AppText>
        <View style={styles.details}>
          <AppText variant="small" weight="semiBold" tone={tone} style={styles.topic}>
            {`${label} · ${readMinutes} min`}
          </AppText>
          {isNew && <NewBadge />}
          {status === 'read' && (
            <View style={styles.readMark}>
              <Icon name="check-circle" size={16} color="successText" />
              <AppText variant="small" weight="semiBold" color="successText">
                Read
              </AppText>
            </View>
          )}
        </View>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14 },
  texts: { flex: 1, gap: 3 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 3 },
  topic: { flexGrow: 1, flexShrink: 1 },
  readMark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
