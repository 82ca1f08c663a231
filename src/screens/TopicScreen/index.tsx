import { ArticleList } from '../../components/articles/ArticleList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TOPIC_DETAILS } from '../../content/topics';
import { useAppSelector } from '../../hooks/store';
import { selectTopicEntries } from '../../store/articles/selectors';
import type { ScreenProps } from '../../types/navigation';
import { TopicPanel } from './sections/TopicPanel';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const { topic } = route.params;
  const entries = useAppSelector(state => selectTopicEntries(state, topic));
  return (
    <Screen header={<ScreenHeader title={TOPIC_DETAILS[topic].label} />} isScrollable={false}>
      <ArticleList entries={entries} header={<TopicPanel topic={topic} />} />
    </Screen>
  );
}
