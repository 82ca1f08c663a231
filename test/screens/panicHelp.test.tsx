import { act, screen } from '@testing-library/react-native';
import { PANIC_URL } from '../../src/services/links';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { advanceTime, pressButton, pressElement, pressTestId, renderApp } from '../support/app';
import { getSessions } from '../support/playback';
import { playTechnique } from '../support/playerScreen';

const END_LABEL = 'I’m ready to stop';

async function openPanicHelp(options = {}) {
  const app = await renderApp(options);
  await pressTestId('panic-help');
  await advanceTime(1000);
  return app;
}

async function openUrl({ services }, url) {
  await act(async () => services.links.emitUrl(url));
  await advanceTime(1000);
}

test('one tap starts the circle and the voice', async () => {
  const { services } = await openPanicHelp();

  expect(screen.getByTestId('breath-phase')).toHaveTextContent('Inhale');
  expect(services.player).toMatchObject({ isPlaying: true, track: { isLooping: true } });
});

test('the only button returns to Today', async () => {
  const app = await openPanicHelp();
  await pressElement(screen.getByRole('button'));

  expect(screen.getByTestId('level')).toBeOnTheScreen();
  expect(getSessions(app)).toHaveLength(1);
});

test('a double tap does not end Panic help', async () => {
  await renderApp();
  await pressTestId('panic-help');
  await pressButton(END_LABEL);

  expect(screen.getByTestId('breath-phase')).toBeOnTheScreen();
});

test('Stop on the lock screen closes Panic help', async () => {
  const { services } = await openPanicHelp();
  await act(async () => services.player.emitEvent({ type: 'stopped' }));

  expect(screen.getByTestId('level')).toBeOnTheScreen();
});

test('the grounding link works before onboarding', async () => {
  await openPanicHelp({ storage: createMemoryStorage() });
  await pressElement(screen.getByRole('link', { name: 'Try grounding instead' }));
  await pressTestId('play-pause');

  expect(screen.getByTestId('caption')).toHaveTextContent(/^Right where you are/);
});

describe('the launcher link', () => {
  test('opens Panic help on a cold start before the records load', async () => {
    await renderApp({
      configureServices(services) {
        services.links.initialUrl = PANIC_URL;
        services.storage.get = () => new Promise(() => {});
      },
    });
    await advanceTime(3000);

    expect(screen.getByTestId('breath-phase')).toHaveTextContent('Exhale');
  });

  test('replaces a running guide', async () => {
    const app = await playTechnique('body-scan');
    await openUrl(app, PANIC_URL);

    expect(screen.getByTestId('caption')).toHaveTextContent('Breathe in, lightly.');
    expect(app.services.player.track.source).toBe('panic_breathing.m4a');
  });

  test('closes the script sheet of the Player below', async () => {
    const app = await playTechnique('body-scan');
    await pressButton('Read the script');
    await openUrl(app, PANIC_URL);

    expect(screen.queryByText('Script', { includeHiddenElements: true })).toBeNull();
  });

  test('does not restart Panic help that is already open', async () => {
    const app = await openPanicHelp();
    await openUrl(app, PANIC_URL);

    expect(app.services.player.positionSeconds).toBeGreaterThan(2);
  });

  test('is the only URL that opens Panic help', async () => {
    await openUrl(await renderApp(), 'trackplayer://notification.click');

    expect(screen.queryByTestId('breath-phase')).toBeNull();
  });
});
