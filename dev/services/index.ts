import { AUDIO_SOURCES } from '../../src/content/generated/audioSources';
import type { Services } from '../../src/services';
import { createChunkedStorage } from '../../src/services/chunkedStorage';
import { PANIC_URL } from '../../src/services/links';
import { createAudioElementPlayer } from './audioElementPlayer';
import { CssGradient } from './CssGradient';
import { createIndexedDbStorage } from './indexedDbStorage';
import { createInertServices } from './inertServices';
import { TimeInput } from './TimeInput';

/** Browser stand-ins, configured by the page's query string. They deliver no notifications. */
export function createBrowserServices(query: URLSearchParams): Services {
  const permission = query.get('notifications') === 'denied' ? 'denied' : 'granted';
  const databaseName = `fourleaf-${query.get('history') ?? 'preview'}`;
  const launchUrls = query.get('screen') === 'panic' ? [PANIC_URL] : [];

  return {
    ...createInertServices(permission),
    storage: createChunkedStorage(createIndexedDbStorage(databaseName)),
    player: createAudioElementPlayer({ corruptsFiles: query.get('audio') === 'broken' }),
    audioSources: AUDIO_SOURCES,
    links: {
      consumeLaunchUrl: async () => launchUrls.shift() ?? null,
      subscribe: () => () => {},
      openSystemSettings: async () => {},
    },
    Gradient: CssGradient,
    TimePicker: TimeInput,
  };
}
