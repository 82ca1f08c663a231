import { ListScreen } from '../../components/common/ListScreen';
import { StatementCard } from './sections/StatementCard';
import { PRIVACY_STATEMENTS } from './statements';

export function PrivacyScreen() {
  return (
    <ListScreen
      title="Privacy"
      data={PRIVACY_STATEMENTS}
      keyExtractor={statement => statement.title}
      renderItem={({ item }) => <StatementCard {...item} />}
    />
  );
}
