import { RowGroup } from '../../../components/common/RowGroup';
import { TechniqueRow } from '../../../components/TechniqueRow';
import { getTechnique } from '../../../content/techniques';

export function LinkedTechnique({ techniqueId }: { techniqueId: string }) {
  return (
    <RowGroup>
      <TechniqueRow technique={getTechnique(techniqueId)} />
    </RowGroup>
  );
}
