import { TextInput } from 'react-native';
import { createChunkedStorage } from '../../src/services/chunkedStorage';
import guides from '../../src/content/generated/guides.json';
import { createFakePlayer } from './fakePlayer';
import { createMemoryStorage } from './memoryStorage';

/** `scheduled` holds the pending notification, or null. Set `permissionResult` to "denied". */
function createFakeReminders() {
  const reminders = {
    permissionResult: 'granted',
    scheduled: null,
    requestPermission: jest.fn(async () => reminders.permissionResult),
    permission: jest.fn(async () => reminders.permissionResult),
    schedule: jest.fn(async (time, text) => {
      reminders.scheduled = { time, text };
    }),
    cancel: jest.fn(async () => {
      reminders.scheduled = null;
    }),
  };
  return reminders;
}

/** `scheduled` holds the pending alert, or null. Set `result` to "denied" or "inexact". */
function createFakeTimerAlert() {
  const timerAlert = {
    result: 'exact',
    scheduled: null,
    set: jest.fn(async (time, text) => {
      timerAlert.scheduled = timerAlert.result === 'denied' ? null : { time, text };
      return timerAlert.result;
    }),
    cancel: jest.fn(async () => {
      timerAlert.scheduled = null;
    }),
    openAlarmSettings: jest.fn(async () => {}),
  };
  return timerAlert;
}

function createFakeLinks() {
  const listeners = new Set();
  const links = {
    initialUrl: null,
    emitUrl: url => listeners.forEach(listener => listener(url)),
    async consumeLaunchUrl() {
      const url = links.initialUrl;
      links.initialUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSystemSettings: jest.fn(async () => {}),
  };
  return links;
}

/** Gives every guide a recording, whose source is its file name. */
function createFakeAudioSources() {
  const fileNames = Object.keys(guides).map(guideId => `${guideId.replaceAll('-', '_')}.m4a`);
  return Object.fromEntries(fileNames.map(fileName => [fileName, fileName]));
}

function FakeTimePicker({ value, onChange, accessibilityLabel }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

export function createTestServices(memoryStorage = createMemoryStorage()) {
  return {
    storage: createChunkedStorage(memoryStorage),
    player: createFakePlayer(),
    audioSources: createFakeAudioSources(),
    reminders: createFakeReminders(),
    timerAlert: createFakeTimerAlert(),
    haptics: { trigger: jest.fn() },
    screenAwake: { activate: jest.fn(), deactivate: jest.fn() },
    links: createFakeLinks(),
    nativeAppearance: { setColorScheme: jest.fn() },
    Gradient: () => null,
    TimePicker: FakeTimePicker,
  };
}
