import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useAppSelector } from '../../../hooks/store';
import { formatEntryTime } from '../../../rules/diaryDates';
import { selectEntryById, selectHasDraft } from '../../../store/diary/selectors';
import { selectToday } from '../../../store/profile/selectors';

export function DraftStatus({ entryId }: { entryId: string }) {
  const today = useAppSelector(selectToday);
  const createdAt = useAppSelector(state => selectEntryById(state, entryId)?.createdAt);
  const hasDraft = useAppSelector(state => selectHasDraft(state, entryId));
  const pristineText = createdAt ? formatEntryTime(createdAt, today) : 'Stays on this phone';

  return (
    <View style={styles.row}>
      <Icon name={hasDraft ? 'check-circle-outline' : 'lock-outline'} size={16} />
      <AppText variant="small" color="secondaryText" style={styles.text}>
        {hasDraft ? 'Draft kept as you type' : pristineText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
