import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TouchableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Tag } from '../../../components/common/Tag';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { CATEGORY_LABELS } from '../../../content/categories';
import { formatCount } from '../../../rules/formatting';
import type { QuestWithTemplate } from '../../../store/quests/selectors';

export const QuestCard = memo(function QuestCardView({ quest, template }: QuestWithTemplate) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { title, category, minutes } = template;
  const { label, icon } = CATEGORY_LABELS[category];
  const isDone = quest.status === 'done';
  const xpText = `+${isDone ? quest.xpAwarded : template.xp} XP`;
  const summary = `${title}, ${label}, ${formatCount(minutes, 'minute')}, ${xpText}`;

  return (
    <TouchableCard
      testID="quest-card"
      accessibilityLabel={isDone ? `${summary}, done` : summary}
      onPress={() => navigation.navigate('QuestDetail', { questId: quest.id })}
      style={[styles.card, isTextLarge && styles.stackedCard]}
    >
      {!isTextLarge && <IconTile icon={icon} tone={category} />}
      <View style={isTextLarge ? styles.stackedTexts : styles.texts}>
        <AppText testID="quest-title" variant="rowTitle" color={isDone ? 'secondaryText' : 'text'}>
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText">
          <AppText variant="small" weight="semiBold" tone={category}>
            {label}
          </AppText>
          {` · ${minutes} min${isDone ? ' · Done' : ''}`}
        </AppText>
      </View>
      {isDone ? (
        <View style={styles.awardedXp}>
          <Icon name="check-circle" size={18} color="successText" />
          <AppText variant="small" weight="bold" color="successText">
            {xpText}
          </AppText>
        </View>
      ) : (
        <Tag label={xpText} tone={category} />
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 68, flexDirection: 'row', alignItems: 'center', padding: 11 },
  stackedCard: { flexDirection: 'column', alignItems: 'flex-start', gap: 6, padding: 14 },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  awardedXp: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 9 },
});
