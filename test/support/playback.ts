import { getTechnique } from '../../src/content/techniques';
import { getPositionChannel } from '../../src/store/playback/positionChannel';
import { startGuide } from '../../src/store/playback/thunks';

/** Options for `launchStore` and `renderApp`. */
export const WITHOUT_RECORDINGS = {
  configureServices(services) {
    services.audioSources = {};
  },
};

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** Starts a guide, by default one of 300 seconds, and lets `seconds` pass. */
export async function playGuide(
  { store },
  seconds,
  { techniqueId = 'diaphragmatic', ...overrides } = {},
) {
  const { minutes } = getTechnique(techniqueId);
  store.dispatch(
    startGuide({ ownerId: techniqueId, techniqueId, minutes, isPanicHelp: false, ...overrides }),
  );
  await advanceSeconds(seconds);
}

export function getPositionSeconds({ services }) {
  return getPositionChannel(services).get().positionSeconds;
}

export function getSessions({ store }) {
  return store.getState().techniqueSessions;
}
