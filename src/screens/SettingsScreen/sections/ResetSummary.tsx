import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { formatCount } from '../../../rules/formatting';
import { selectDoneQuestCounts } from '../../../store/quests/historySelectors';
import { radii } from '../../../theme/spacing';
import type { IconName } from '../../../types/content';

/** Lists what a reset deletes. */
export function ResetSummary() {
  const styles = useStyles();
  const entryCount = useAppSelector(state => state.diaryEntries.length);
  const draftCount = useAppSelector(state => state.diaryDrafts.length);
  const taskCount = useAppSelector(state => state.taskItems.length);
  const questCount = useAppSelector(selectDoneQuestCounts).total;
  const entriesText = formatCount(entryCount, 'diary entry', 'diary entries');
  const draftsText = draftCount > 0 ? ` and ${formatCount(draftCount, 'draft')}` : '';
  const items: { icon: IconName; text: string }[] = [
    { icon: 'notebook-outline', text: entriesText + draftsText },
    { icon: 'view-column-outline', text: formatCount(taskCount, 'board task') },
    {
      icon: 'check-circle-outline',
      text: `${formatCount(questCount, 'finished quest')} and all notes`,
    },
    { icon: 'sprout-outline', text: 'Your tree, streak, history, achievements and settings' },
  ];

  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size={20} />
          <AppText variant="label" weight="medium" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 6, padding: 12, borderRadius: radii.block, backgroundColor: colors.sunken },
  item: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));
