import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { darkGradients, lightGradients } from './gradients';
import { darkShadows, lightShadows } from './shadows';

export type ColorScheme = 'light' | 'dark';

const lightTheme = {
  colorScheme: 'light' as ColorScheme,
  colors: lightColors,
  tones: lightTones,
  gradients: lightGradients,
  shadows: lightShadows,
};

export type Theme = typeof lightTheme;

export const themes: Record<ColorScheme, Theme> = {
  light: lightTheme,
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    tones: darkTones,
    gradients: darkGradients,
    shadows: darkShadows,
  },
};
