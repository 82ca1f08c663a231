import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useTheme } from '../../contexts/ThemeContext';
import { createPaperTheme } from '../../theme/paperTheme';
import { MIN_TOUCH_TARGET, radii } from '../../theme/spacing';
import { MAX_SINGLE_LINE_FONT_SCALE } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsTextLarge } from './useIsTextLarge';

interface SearchFieldProps {
  /** The spoken label, and the placeholder where it fits. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  testID?: string;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const theme = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? 'Search' : label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={theme.colorScheme}
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        theme={createPaperTheme(theme)}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { height: 48 },
  outline: { borderRadius: radii.button },
  content: { paddingHorizontal: MIN_TOUCH_TARGET },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
