import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';

export function DraftCard({ onPress }: { onPress(): void }) {
  return (
    <RowGroup>
      <ListRow
        testID="diary-draft"
        icon="pencil-outline"
        tone="warning"
        title="A draft is waiting"
        subtitle="Pick up where you left off"
        onPress={onPress}
      >
        <Icon name="chevron-right" />
      </ListRow>
    </RowGroup>
  );
}
