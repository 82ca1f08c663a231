import { registerAsset } from '@react-native/assets-registry/registry';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { name as appName } from '../../app.json';
import { CHUNK_LENGTH } from '../../src/services/chunkedStorage';
import { PANIC_URL } from '../../src/services/links';
import { advanceTime, pressButton } from '../support/app';
import { createNativeModules } from './support/nativeModules';

const storedValues = new Map();
const nativeModules = createNativeModules(storedValues);
const { NotifeeApiModule, ReactNativeKCKeepAwake, RNHapticFeedback, TrackPlayerModule } =
  nativeModules;

let deviceServices;
let registration;
let callCountsAtImport;

beforeAll(async () => {
  Object.assign(NativeModules, nativeModules);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const multiGet = jest.spyOn(nativeModules.RNCAsyncStorage, 'multiGet');

  await import('../../index');
  // On iOS, track-player starts the playback service with setImmediate.
  await new Promise(setImmediate);

  ({ deviceServices } = await import('../../src/services/device'));
  registration = registerComponent.mock.lastCall;
  callCountsAtImport = {
    playerSetups: TrackPlayerModule.setupPlayer.mock.calls.length,
    storageReads: multiGet.mock.calls.length,
  };
});

beforeEach(() => {
  storedValues.clear();
  jest.clearAllMocks();
});

function loadAudioAsset() {
  const source = registerAsset({
    httpServerLocation: '/assets',
    name: 'guide',
    type: 'm4a',
    scales: [1],
  });
  return deviceServices.player.load({
    source,
    title: 'Guide',
    durationSeconds: 60,
    isLooping: false,
  });
}

/** Mounts the registered component as AppRegistry does for each new activity. */
async function launchRoot(launchUrl = null) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const [, getComponent] = registration;
  const Root = getComponent();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Root />
    </SafeAreaInsetsContext>,
  );
  await advanceTime(0);
  await advanceTime(0);
}

describe('index.js', () => {
  test('registers a root component that boots to Onboarding', async () => {
    const [name] = registration;
    await launchRoot();

    expect(name).toBe(appName);
    expect(screen.getByTestId('onboarding-next')).toBeOnTheScreen();
  });

  test('neither sets up the player nor reads storage when it runs without UI', () => {
    expect(callCountsAtImport).toEqual({ playerSetups: 0, storageReads: 0 });
  });

  test('connects the lock-screen controls to the player', async () => {
    await loadAudioAsset();
    DeviceEventEmitter.emit('remote-pause');
    await advanceTime(0);

    expect(TrackPlayerModule.pause).toHaveBeenCalledTimes(1);
  });
});

describe('the launch URL', () => {
  test('opens Panic help for a second activity in the same process', async () => {
    await launchRoot(PANIC_URL);
    screen.unmount();
    await launchRoot(PANIC_URL);

    expect(screen.getByTestId('breath-phase')).toBeOnTheScreen();
  });

  test('does not reopen Panic help on a retry after a render error', async () => {
    const gradientSpy = jest.spyOn(deviceServices, 'Gradient').mockImplementation(({ end }) => {
      const isScreenBackground = end.x === 0;
      if (isScreenBackground) {
        throw new Error('Injected render failure');
      }
      return null;
    });
    console.error.mockImplementation(() => {});
    await launchRoot(PANIC_URL);
    console.error.mockClear();

    gradientSpy.mockRestore();
    await pressButton('Try again');

    expect(screen.getByTestId('onboarding-next')).toBeOnTheScreen();
    expect(screen.queryByTestId('breath-phase')).toBeNull();
  });
});

describe('the device services over the real libraries', () => {
  test('an asset id reaches the native player as a resolved source', async () => {
    await loadAudioAsset();
    const [[track]] = TrackPlayerModule.add.mock.lastCall;

    expect(track.url.uri).toContain('guide.m4a');
  });

  test('a long value is stored in chunks and read back', async () => {
    const text = 'a'.repeat(CHUNK_LENGTH + 1);
    await deviceServices.storage.set('key', text);

    expect(storedValues.size).toBe(3);
    expect(await deviceServices.storage.get('key')).toBe(text);
  });

  test('a removed value leaves no keys', async () => {
    await deviceServices.storage.set('key', 'text');
    await deviceServices.storage.remove('key');

    expect(await deviceServices.storage.keys()).toEqual([]);
  });

  test('reminders pass the validation of notifee', async () => {
    await deviceServices.reminders.schedule(new Date(Date.now() + 60_000), 'Text');

    expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalledTimes(30);
  });

  test('the timer alert passes the validation of notifee', async () => {
    await deviceServices.timerAlert.set(new Date(Date.now() + 60_000), 'Text');

    expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('a breathing cue reaches the native haptics module', () => {
    deviceServices.haptics.trigger('inhale');

    expect(RNHapticFeedback.triggerPattern).toHaveBeenCalledTimes(1);
  });

  test.each(['activate', 'deactivate'])('%s reaches the native keep-awake module', method => {
    deviceServices.screenAwake[method]();

    expect(ReactNativeKCKeepAwake[method]).toHaveBeenCalledTimes(1);
  });

  test('a URL opened while the app runs reaches the subscriber', () => {
    const listener = jest.fn();
    deviceServices.links.subscribe(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;
    emitUrlEvent({ url: PANIC_URL });

    expect(listener).toHaveBeenCalledWith(PANIC_URL);
  });
});
