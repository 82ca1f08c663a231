import { ListScreen } from '../../components/common/ListScreen';
import { MetricCard, type MetricGroup } from './sections/MetricCard';

const METRIC_GROUPS: MetricGroup[] = [
  { metric: 'quests', title: 'Quests' },
  { metric: 'streak', title: 'Best streak' },
  { metric: 'level', title: 'Growth' },
  { metric: 'sessions', title: 'Techniques' },
  { metric: 'articlesRead', title: 'Reading' },
];

export function AchievementsScreen() {
  return (
    <ListScreen
      title="Achievements"
      data={METRIC_GROUPS}
      keyExtractor={group => group.metric}
      renderItem={({ item }) => <MetricCard {...item} />}
      initialNumToRender={2}
    />
  );
}
