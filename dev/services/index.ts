import { AUDIO_SOURCES } from '../../src/content/generated/audioSources';
import type { Services } from '../../src/services';
import { createChunkedStorage } from '../../src/services/chunkedStorage';
import { PANIC_URL } from '../../src/services/links';
import { createAudioElementPlayer } from './audioElementPlayer';
import { CssGradient } from './CssGradient';
import { createIndexedDbStorage } from './indexedDbStorage';
import { TimeInput } from './TimeInput';

/** Browser stand-ins, configured by the page's query string. They deliver no notifications. */
export function createBrowserServices(query: URLSearchParams): Services {
  const permission = query.get('notifications') === 'denied' ? 'denied' : 'granted';
  const databaseName = `fourleaf-${query.get('history') ?? 'preview'}`;
  const launchUrls = query.get('screen') === 'panic' ? [PANIC_URL] : [];

  return {
    storage: createChunkedStorage(createIndexedDbStorage(databaseName)),
    player: createAudioElementPlayer({ corruptsFiles: query.get('audio') === 'broken' }),
    audioSources: AUDIO_SOURCES,
    reminders: {
      requestPermission: async () => permission,
      permission: async () => permission,
      schedule: async () => {},
      cancel: async () => {},
    },
    timerAlert: {
      set: async () => (permission === 'granted' ? 'exact' : 'denied'),
      cancel: async () => {},
      openAlarmSettings: async () => {},
    },
    haptics: { trigger() {} },
    screenAwake: { activate() {}, deactivate() {} },
    links: {
      consumeLaunchUrl: async () => launchUrls.shift() ?? null,
      subscribe: () => () => {},
      openSystemSettings: async () => {},
    },
    nativeAppearance: { setColorScheme() {} },
    Gradient: CssGradient,
    TimePicker: TimeInput,
  };
}
