import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../hooks/store';
import { LoadingScreen } from '../screens/LoadingScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { selectHasProfile } from '../store/profile/selectors';
import type { ScreenProps, TabParamList } from '../types/navigation';
import { lazyScreens } from './lazyScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** The bottom route of the root stack: a skeleton, then Onboarding or the tabs. */
export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const isLoaded = useAppSelector(state => state.storageStatus.isLoaded);
  const hasProfile = useAppSelector(selectHasProfile);
  const [hasBeenFocused, setHasBeenFocused] = useState(navigation.isFocused);
  useEffect(() => navigation.addListener('focus', () => setHasBeenFocused(true)), [navigation]);

  // After a launch from the shortcut, nothing renders below Panic help until it closes.
  if (!hasBeenFocused) {
    return null;
  }
  if (!isLoaded) {
    return <LoadingScreen />;
  }
  if (!hasProfile) {
    return <lazyScreens.Onboarding />;
  }
  // No `freezeOnBlur`: with two frozen tabs, React 19.2 can retry their renders endlessly.
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Techniques" component={lazyScreens.Techniques} />
      <Tabs.Screen name="Knowledge" component={lazyScreens.Knowledge} />
      <Tabs.Screen name="Progress" component={lazyScreens.Progress} />
    </Tabs.Navigator>
  );
}
