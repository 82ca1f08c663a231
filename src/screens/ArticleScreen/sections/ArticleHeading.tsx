import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LargeTitle } from '../../../components/common/LargeTitle';
import { Tag } from '../../../components/common/Tag';
import { TOPIC_DETAILS } from '../../../content/topics';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Article } from '../../../types/content';

export function ArticleHeading({ article }: { article: Article }) {
  const { label, icon, tone } = TOPIC_DETAILS[article.topic];
  useAnnouncement(article.title);
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        <Tag label={label} icon={icon} tone={tone} />
        <Tag label={`${article.readMinutes} min read`} icon="clock-outline" tone="neutral" />
      </View>
      <LargeTitle>{article.title}</LargeTitle>
      <AppText variant="largeBody" color="secondaryText">
        {article.summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10, padding: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
