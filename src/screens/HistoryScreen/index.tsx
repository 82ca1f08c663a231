import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { useAppSelector } from '../../hooks/store';
import { selectRecentActivity } from '../../store/activity/selectors';
import type { ScreenProps } from '../../types/navigation';
import { DayGroup } from './sections/DayGroup';

const DAYS_PER_PAGE = 30;

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const [dayLimit, setDayLimit] = useState(DAYS_PER_PAGE);
  const days = useAppSelector(state => selectRecentActivity(state, dayLimit));

  return (
    <ListScreen
      testID="history-list"
      title="History"
      data={days}
      keyExtractor={day => day.date}
      renderItem={({ item }) => <DayGroup day={item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      onEndReached={() => setDayLimit(days.length + DAYS_PER_PAGE)}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title="Your story starts here"
          message="Finished quests, your notes and the techniques you practise will gather here, day by day."
          action={{
            label: 'See today’s quests',
            onPress: () => navigation.popTo('Home', { screen: 'Today' }),
          }}
        />
      }
    />
  );
}
