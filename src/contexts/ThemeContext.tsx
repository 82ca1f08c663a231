import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/profile/selectors';
import type { RootState } from '../store/types';
import { themes, type Theme } from '../theme';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { nativeAppearance } = useServices();
  const appearance = useSelector((state: RootState) => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    nativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [nativeAppearance, appearance]);

  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
