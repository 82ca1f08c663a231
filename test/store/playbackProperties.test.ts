import fc from 'fast-check';
import { guideStopped, seekBackRequested } from '../../src/store/playback/slice';
import { togglePlayback } from '../../src/store/playback/thunks';
import { advanceSeconds, getSessions, playGuide } from '../support/playback';
import { activateAfter } from '../support/pomodoro';
import { getProfile, sumRowXp } from '../support/quests';
import { flushPromises, launchStore } from '../support/store';

const DAY_MS = 24 * 3_600_000;

const ACTIONS = {
  startGuide: app => playGuide(app, 1, { techniqueId: 'stop' }),
  startPanicHelp: app => playGuide(app, 1, { techniqueId: 'panic-breathing', isPanicHelp: true }),
  advanceTime: () => advanceSeconds(100),
  togglePlayback: ({ store }) => store.dispatch(togglePlayback()),
  seekBack: ({ store }) => store.dispatch(seekBackRequested()),
  stopGuide: ({ store }) => store.dispatch(guideStopped()),
  failRecording: ({ services }) => services.player.emitEvent({ type: 'error' }),
  stopFromLockScreen: ({ services }) => services.player.emitEvent({ type: 'stopped' }),
  stepClockForward: app => activateAfter(app, DAY_MS),
  stepClockBack: app => activateAfter(app, -DAY_MS),
};

/** Runs random actions during a guide, stops playback, and calls `assertResult(app)`. */
function assertAfterAnyActions(assertResult) {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 15 });
  const property = fc.asyncProperty(actionNames, async names => {
    const app = await launchStore();
    for (const name of ['startGuide', ...names, 'stopGuide']) {
      await ACTIONS[name](app);
    }
    await flushPromises();
    assertResult(app);
  });
  return fc.assert(property, { seed: 1, numRuns: 20 });
}

test('any playback actions leave the total XP equal to that of the sessions', () =>
  assertAfterAnyActions(app => {
    expect(getSessions(app)).not.toEqual([]);
    expect(getProfile(app).totalXp).toBe(sumRowXp(app.store.getState()));
  }));

test('any playback actions leave no timer or track after a stop', () =>
  assertAfterAnyActions(({ services }) => {
    expect(jest.getTimerCount()).toBe(0);
    expect(services.player.track).toBeNull();
  }));
