import { act } from '@testing-library/react-native';
import { advanceTime, pressTestId, renderApp } from './app';

export async function openTechnique(techniqueId, options = {}) {
  const app = await renderApp(options);
  await pressTestId('tab-techniques');
  await pressTestId(`technique-${techniqueId}`);
  return app;
}

export async function playTechnique(techniqueId, options = {}) {
  const app = await openTechnique(techniqueId, options);
  await pressTestId('play-pause');
  return app;
}

export async function endRecording({ services: { player } }) {
  await act(async () => {
    player.emitEvent({ type: 'progress', positionSeconds: player.track.durationSeconds });
    player.emitEvent({ type: 'ended' });
  });
  await advanceTime(250);
}
