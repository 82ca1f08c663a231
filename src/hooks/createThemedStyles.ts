import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorScheme, Theme } from '../theme';

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};

  return function useStyles() {
    const theme = useTheme();
    return (styleSheets[theme.colorScheme] ??= StyleSheet.create(defineStyles(theme)));
  };
}
