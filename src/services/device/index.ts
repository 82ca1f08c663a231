import * as notifeeLibrary from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import * as trackPlayerLibrary from 'react-native-track-player';
import type { Services } from '..';
import { AUDIO_SOURCES } from '../../content/generated/audioSources';
import { createChunkedStorage } from '../chunkedStorage';
import { createGradient } from './gradient';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createNotificationPermissions } from './notifications/permissions';
import { createReminderScheduler } from './notifications/reminders';
import { createTimerAlert } from './notifications/timerAlert';
import { createAudioPlayer } from './player/audioPlayer';
import { createNativePlayer } from './player/nativePlayer';
import { createPlaybackService } from './player/playbackService';
import { createStorage } from './storage';
import { createAndroidTimePicker, createIosTimePicker } from './timePicker';

const player = createAudioPlayer(createNativePlayer(trackPlayerLibrary, Platform.OS));
const notificationPermissions = createNotificationPermissions(notifeeLibrary);
const links = createLinks(Linking);

export const deviceServices: Services = {
  storage: createChunkedStorage(createStorage(AsyncStorage)),
  player,
  audioSources: AUDIO_SOURCES,
  reminders: createReminderScheduler(notifeeLibrary, notificationPermissions),
  timerAlert: createTimerAlert(notifeeLibrary, notificationPermissions),
  haptics: createHaptics(HapticFeedback),
  screenAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  links,
  nativeAppearance: Appearance,
  Gradient: createGradient(LinearGradient),
  TimePicker:
    Platform.OS === 'android'
      ? createAndroidTimePicker(DateTimePickerAndroid)
      : createIosTimePicker(DateTimePicker),
};

export const { resetLaunchUrl } = links;

export function registerBackgroundTasks(): void {
  const playbackService = createPlaybackService(trackPlayerLibrary, player);
  trackPlayerLibrary.default.registerPlaybackService(() => playbackService);
  // A notification tap only opens the app, but notifee warns unless a handler is registered.
  notifeeLibrary.default.onBackgroundEvent(async () => {});
}
