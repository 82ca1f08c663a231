import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listActivityEntries } from '../../../components/activity/activityEntries';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../hooks/store';
import { sumDayXp, type ActivityDay } from '../../../rules/activity';
import { formatDayLabel } from '../../../rules/dayLabels';
import { selectToday } from '../../../store/profile/selectors';

export const DayGroup = memo(function DayGroupContent({ day }: { day: ActivityDay }) {
  const today = useAppSelector(selectToday);
  const totalXp = sumDayXp(day);
  return (
    <View testID="history-day" style={styles.group}>
      <View style={styles.header}>
        <SectionHeader title={formatDayLabel(day.date, today)}>
          {totalXp > 0 && (
            <AppText variant="small" weight="semiBold" color="secondaryText">
              {`${totalXp} XP`}
            </AppText>
          )}
        </SectionHeader>
      </View>
      <RowGroup>
        {listActivityEntries(day).map(entry => (
          <ActivityRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: 8, paddingBottom: 24 },
  header: { paddingLeft: 4, paddingRight: 14 },
});
