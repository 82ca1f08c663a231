import { useTechniqueNavigation } from '../hooks/useTechniqueNavigation';
import { formatCount } from '../rules/formatting';
import type { ToneName } from '../theme/colors';
import type { Technique, TechniqueGroup } from '../types/content';
import { AppText } from './common/AppText';
import { ListRow } from './common/ListRow';

export const TECHNIQUE_GROUP_TONES: Record<TechniqueGroup, ToneName> = {
  breathing: 'accent',
  relaxation: 'physical',
  cognitive: 'emotional',
  mindfulness: 'spiritual',
  time: 'mental',
};

/** A row that opens `technique`. */
export function TechniqueRow({ technique, testID }: { technique: Technique; testID?: string }) {
  const { openTechnique } = useTechniqueNavigation();
  const { id, title, purpose, minutes, icon, group } = technique;
  return (
    <ListRow
      testID={testID}
      icon={icon}
      tone={TECHNIQUE_GROUP_TONES[group]}
      title={title}
      subtitle={purpose}
      accessibilityLabel={`${title}, ${purpose}, ${formatCount(minutes, 'minute')}`}
      onPress={() => openTechnique(id)}
    >
      <AppText variant="small" weight="semiBold" color="secondaryText">
        {`${minutes} min`}
      </AppText>
    </ListRow>
  );
}
