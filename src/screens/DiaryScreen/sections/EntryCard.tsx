import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TouchableCard } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { listThinkingTraps } from '../../../content/thinkingTraps';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { formatEntryTime } from '../../../rules/diaryDates';
import { selectHasDraft } from '../../../store/diary/selectors';
import { selectToday } from '../../../store/profile/selectors';
import { CARD_GAP } from '../../../theme/spacing';
import type { DiaryEntry } from '../../../types/diary';

const DRAFT_LABEL = 'Unsaved changes';

export const EntryCard = memo(function EntryCardContent({ entry }: { entry: DiaryEntry }) {
  const { id, emotion, intensityBefore, intensityAfter, balancedThought } = entry;
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const hasDraft = useAppSelector(state => selectHasDraft(state, id));
  const timeText = formatEntryTime(entry.createdAt, useAppSelector(selectToday));
  const title = entry.thought || entry.situation;
  const trapLabels = listThinkingTraps(entry.thinkingTraps).map(trap => trap.label);
  const spokenParts = [
    timeText,
    hasDraft && DRAFT_LABEL,
    title,
    emotion,
    `intensity ${intensityBefore} before and ${intensityAfter} after`,
  ];

  return (
    <TouchableCard
      testID="diary-row"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}
      style={styles.card}
    >
      <View style={styles.topRow}>
        <AppText variant="small" color="secondaryText">
          {timeText}
        </AppText>
        {hasDraft && <Tag tone="warning" icon="pencil-outline" label={DRAFT_LABEL} />}
      </View>
      <AppText variant="rowTitle" numberOfLines={3}>
        {title}
      </AppText>
      {balancedThought !== '' && (
        <View style={styles.balancedThought}>
          <AppText variant="label" weight="medium" color="secondaryText" numberOfLines={3}>
            {balancedThought}
          </AppText>
        </View>
      )}
      <View style={styles.footer}>
        <View style={isTextLarge ? styles.fullWidth : styles.footerTexts}>
          <AppText variant="label" weight="bold" color="accentText" numberOfLines={1}>
            {emotion || 'Intensity'}
          </AppText>
          {trapLabels.length > 0 && (
            <AppText variant="small" color="secondaryText" numberOfLines={2}>
              {trapLabels.join(' · ')}
            </AppText>
          )}
        </View>
        <Tag label={`${intensityBefore} → ${intensityAfter}`} />
      </View>
    </TouchableCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 8, marginTop: CARD_GAP },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  balancedThought: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.accentOverlay },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, marginTop: 2 },
  footerTexts: { flex: 1 },
  fullWidth: { width: '100%' },
}));
