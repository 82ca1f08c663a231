import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Callout } from '../../../components/common/Callout';
import { Touchable } from '../../../components/common/Touchable';
import { getTechnique } from '../../../content/techniques';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';
import type { Technique } from '../../../types/content';

function GentlerLink({ techniqueId }: { techniqueId: string }) {
  const { openTechnique } = useTechniqueNavigation();
  const label = `Gentler: ${getTechnique(techniqueId).title}`;
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      onPress={() => openTechnique(techniqueId)}
      style={styles.link}
    >
      <AppText variant="label" weight="bold" tone="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function Caution({ technique: { caution, gentlerTechniqueId } }: { technique: Technique }) {
  if (caution === null) {
    return null;
  }
  return (
    <Callout icon="information-outline" title="Take care" text={caution}>
      {gentlerTechniqueId !== null && <GentlerLink techniqueId={gentlerTechniqueId} />}
    </Callout>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: 12, marginTop: -2, marginBottom: -12 },
  label: { textDecorationLine: 'underline' },
});
