import { StyleSheet, View } from 'react-native';
import { listActivityEntries } from '../../../components/activity/activityEntries';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { AppText } from '../../../components/common/AppText';
import { useAppSelector } from '../../../hooks/store';
import { formatDayLabel } from '../../../rules/dayLabels';
import { selectRecentActivity } from '../../../store/activity/selectors';
import { selectToday } from '../../../store/profile/selectors';
import { SectionCard } from './SectionCard';
import { SeeAllLink } from './SeeAllLink';

const MAX_ENTRY_COUNT = 4;

export function HistoryCard() {
  const today = useAppSelector(selectToday);
  const [latestDay] = useAppSelector(state => selectRecentActivity(state, 1));

  return (
    <SectionCard
      title="History"
      count={latestDay && formatDayLabel(latestDay.date, today)}
      control={<SeeAllLink screen="History" />}
    >
      {latestDay ? (
        <View style={styles.rows}>
          {listActivityEntries(latestDay)
            .slice(0, MAX_ENTRY_COUNT)
            .map(entry => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
        </View>
      ) : (
        <AppText color="secondaryText">
          Finish a quest or try a technique, and it will be kept here with your notes.
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -14, marginTop: -4, marginBottom: -8 },
});
