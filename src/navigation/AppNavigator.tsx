import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { FeedbackOverlay } from '../components/FeedbackOverlay';
import { useTheme } from '../contexts/ThemeContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import type { RootStackParamList } from '../types/navigation';
import { RootStack } from './RootStack';
import { usePanicLink } from './usePanicLink';

export function AppNavigator() {
  const { colorScheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const initialState = usePanicLink(navigationRef);
  useAppLifecycle();

  // Headers and the tab bar are our own, so the navigators draw only the background.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colorScheme, colors],
  );

  if (!initialState) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
      <FeedbackOverlay />
    </NavigationContainer>
  );
}
