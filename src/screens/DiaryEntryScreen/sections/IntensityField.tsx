import { useField } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { AppSlider } from '../../../components/common/AppSlider';
import { AppText } from '../../../components/common/AppText';
import { TextField } from '../../../components/common/TextField';
import { DEFAULT_INTENSITY, parseIntensity } from '../../../rules/diaryDrafts';
import type { IntensityFieldName } from '../../../types/diary';
import { useDiaryField } from '../hooks/useDiaryField';

interface IntensityFieldProps {
  name: IntensityFieldName;
  /** Shown while the field's value is null. */
  fallbackText?: string;
}

export function IntensityField({ name, fallbackText }: IntensityFieldProps) {
  const fieldProps = useDiaryField(name, fallbackText);
  return (
    <View>
      <TextField inputMode="numeric" selectTextOnFocus style={styles.input} {...fieldProps} />
      <AppSlider
        testID={`${fieldProps.testID}-slider`}
        accessibilityLabel={`${fieldProps.label} scale`}
        value={parseIntensity(fieldProps.value) ?? DEFAULT_INTENSITY}
        onValueChange={intensity => fieldProps.onChangeText(String(Math.round(intensity)))}
      />
      <View style={styles.scale}>
        <AppText variant="caption" color="secondaryText">
          Not at all
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Strongest
        </AppText>
      </View>
    </View>
  );
}

/** Follows `intensityBefore` until the user edits it. */
export function IntensityAfterField() {
  const { input } = useField<string>('intensityBefore', { subscription: { value: true } });
  const intensityBefore = parseIntensity(input.value) ?? DEFAULT_INTENSITY;
  return <IntensityField name="intensityAfter" fallbackText={String(intensityBefore)} />;
}

const styles = StyleSheet.create({
  input: { width: 112 },
  scale: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
