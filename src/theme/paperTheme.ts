import type { Theme } from '.';
import { fonts } from './typography';

/** Overrides for the `theme` prop of react-native-paper components. */
export function createPaperTheme({ colorScheme, colors }: Theme) {
  return {
    dark: colorScheme === 'dark',
    fonts: { bodyLarge: { fontFamily: fonts.medium, letterSpacing: -0.1 } },
    colors: {
      primary: colors.control,
      background: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      error: colors.dangerText,
    },
  };
}
