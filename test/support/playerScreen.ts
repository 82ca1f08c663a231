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

export async function endRecording({ services }) {
  await act(async () => services.player.emitEvent({ type: 'ended' }));
  await advanceTime(250);
}
