import { memo } from 'react';
import { RowGroup } from '../../../components/common/RowGroup';
import { TechniqueRow } from '../../../components/TechniqueRow';
import { TECHNIQUES } from '../../../content/techniques';
import type { TechniqueGroup } from '../../../types/content';

function GroupRows({ group, label }: { group: TechniqueGroup; label: string }) {
  return (
    <RowGroup label={label}>
      {TECHNIQUES.filter(technique => technique.group === group).map(technique => (
        <TechniqueRow
          key={technique.id}
          technique={technique}
          testID={`technique-${technique.id}`}
        />
      ))}
    </RowGroup>
  );
}

export const GroupCard = memo(GroupRows);
