import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '../hooks/store';
import { PanicScreen } from '../screens/PanicScreen';
import { selectHasProfile } from '../store/profile/selectors';
import type { RootStackParamList } from '../types/navigation';
import { HomeScreen } from './HomeScreen';
import { lazyScreens } from './lazyScreens';

const Stack = createNativeStackNavigator<RootStackParamList>();

// On iOS 26 a swipe from anywhere would go back, closing Panic help or a board by accident.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStack() {
  const hasProfile = useAppSelector(selectHasProfile);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Panic" component={PanicScreen} options={{ animation: 'none' }} />
      <Stack.Screen name="Player" component={lazyScreens.Player} />
      {hasProfile && (
        <Stack.Group>
          <Stack.Screen name="QuestDetail" component={lazyScreens.QuestDetail} />
          <Stack.Screen name="Diary" component={lazyScreens.Diary} />
          <Stack.Screen name="DiaryEntry" component={lazyScreens.DiaryEntry} />
          <Stack.Screen name="Pomodoro" component={lazyScreens.Pomodoro} />
          <Stack.Screen name="Matrix" component={lazyScreens.Matrix} />
          <Stack.Screen name="Kanban" component={lazyScreens.Kanban} />
          <Stack.Screen name="Topic" component={lazyScreens.Topic} />
          <Stack.Screen name="Article" component={lazyScreens.Article} />
          <Stack.Screen name="Achievements" component={lazyScreens.Achievements} />
          <Stack.Screen name="History" component={lazyScreens.History} />
          <Stack.Screen name="Settings" component={lazyScreens.Settings} />
          <Stack.Screen name="Privacy" component={lazyScreens.Privacy} />
          <Stack.Screen name="Licences" component={lazyScreens.Licences} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
