import type { Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { countCharacters } from '../../rules/input';
import { createPaperTheme } from '../../theme/paperTheme';
import { radii } from '../../theme/spacing';
import { MAX_SINGLE_LINE_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'maxLength' | 'ref'> {
  ref?: Ref<NativeTextInput>;
  label: string;
  value: string;
  /** One line of guidance under the label. */
  prompt?: string;
  /** Shows a counter. Text past the limit is kept, and the caller reports it through `error`. */
  characterLimit?: number;
  error?: string;
}

export function TextField({ label, prompt, characterLimit, error, ...inputProps }: TextFieldProps) {
  const theme = useTheme();
  const statusColor = error ? 'dangerText' : 'secondaryText';
  const characterCount = countCharacters(inputProps.value);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View>
        <AppText variant="rowTitle">{label}</AppText>
        {prompt !== undefined && (
          <AppText variant="small" color="secondaryText">
            {prompt}
          </AppText>
        )}
      </View>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error ?? prompt}
        autoComplete="off"
        error={error !== undefined}
        keyboardAppearance={theme.colorScheme}
        // 0 lifts Paper's cap where the input can grow.
        maxFontSizeMultiplier={inputProps.multiline ? 0 : MAX_SINGLE_LINE_FONT_SCALE}
        theme={createPaperTheme(theme)}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {(error !== undefined || characterLimit !== undefined) && (
        <View style={styles.status}>
          <AppText variant="small" color={statusColor} style={styles.error}>
            {error}
          </AppText>
          {characterLimit !== undefined && (
            <AppText
              variant="small"
              color={statusColor}
              aria-label={`${characterCount} of ${characterLimit} characters`}
            >
              {`${characterCount} / ${characterLimit}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  outline: { borderRadius: radii.block },
  // The maximum height keeps the whole input above the keyboard; longer text scrolls inside it.
  multiline: { minHeight: 88, maxHeight: 160, paddingTop: 12, paddingBottom: 12 },
  status: { flexDirection: 'row', gap: 12 },
  error: { flex: 1 },
});
