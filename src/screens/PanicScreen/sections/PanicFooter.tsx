import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';

/** An unsteady second tap can land beyond the double-tap filter, and must not end the guide. */
const INPUT_DELAY_MS = 400;

const TEXT_PROPS = {
  variant: 'small',
  align: 'center',
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

export function PanicFooter({
  onEnd,
  onOpenGrounding,
}: {
  onEnd(): void;
  onOpenGrounding(): void;
}) {
  const [acceptsInput, setAcceptsInput] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={!acceptsInput && styles.inert}>
      <Button testID="back" label="I’m ready to stop" onPress={onEnd} style={styles.endButton} />
      <Touchable
        role="link"
        accessibilityLabel="Try grounding instead"
        onPress={onOpenGrounding}
        style={styles.link}
      >
        <AppText {...TEXT_PROPS} variant="label" color="accentText">
          Try grounding instead
        </AppText>
      </Touchable>
      <Card style={styles.crisisCard}>
        <AppText {...TEXT_PROPS}>
          Chest pain, fainting, struggling to breathe or thinking of harming yourself?{' '}
          <AppText {...TEXT_PROPS} weight="bold">
            Call your emergency number now.
          </AppText>{' '}
          If panic keeps coming back, a doctor or therapist can help.
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  endButton: { minHeight: 64, borderRadius: 32 },
  link: { alignSelf: 'center', justifyContent: 'center', paddingHorizontal: 12 },
  crisisCard: { paddingHorizontal: 10, paddingVertical: 10 },
});
