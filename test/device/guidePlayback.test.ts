import { getTechnique } from '../../src/content/techniques';
import { startGuide } from '../../src/store/playback/thunks';
import { launchStore } from '../support/store';
import { advanceSeconds, createPlayerFixture } from './support/player';

/** Starts a guide in the real store, over the real adapter. */
async function launchGuide(platform, techniqueId, { isPanicHelp = false } = {}) {
  const fixture = createPlayerFixture(platform);
  const { store } = await launchStore({
    configureServices: services => Object.assign(services, { player: fixture.player }),
  });
  const { minutes } = getTechnique(techniqueId);
  store.dispatch(startGuide({ ownerId: 'test', techniqueId, minutes, isPanicHelp }));
  await advanceSeconds(1);
  return { ...fixture, store, durationSeconds: fixture.native.queue[0].duration };
}

describe.each(['android', 'ios'])('a narrated guide on %s', platform => {
  test('saves one completed session at its end', async () => {
    const { store, durationSeconds } = await launchGuide(platform, 'box-breathing');
    await advanceSeconds(durationSeconds);

    expect(store.getState().techniqueSessions).toMatchObject([{ completed: true }]);
  });

  test('is paused during a call', async () => {
    const { store, setCallActive } = await launchGuide(platform, 'box-breathing');
    setCallActive(true);
    await advanceSeconds(30);

    expect(store.getState().playback).toMatchObject({ status: 'paused', audioStatus: 'started' });
  });

  test('keeps playing past its end in Panic help', async () => {
    const { store, durationSeconds } = await launchGuide(platform, 'panic-breathing', {
      isPanicHelp: true,
    });
    await advanceSeconds(durationSeconds + 5);

    expect(store.getState().playback).toMatchObject({ status: 'playing', audioStatus: 'started' });
  });
});
