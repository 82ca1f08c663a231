import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import physicalTemplates from '../../src/content/quests/physical.json';
import { advanceTime, pressButton, pressElement, pressTestId, renderApp } from '../support/app';
import { getSessions, WITHOUT_RECORDINGS } from '../support/playback';
import { endRecording, openTechnique, playTechnique } from '../support/playerScreen';
import { createQuestRecord } from '../support/records';

/** Renders after each second, as a single `advanceTime` would batch the phases into one render. */
async function renderSeconds(seconds) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds++) {
    await advanceTime(1000);
  }
}

describe('before Play', () => {
  test('the how-to and the caution are shown', async () => {
    await openTechnique('four-seven-eight');

    expect(screen.getByText(/^Breathe in through your nose for 4/)).toBeOnTheScreen();
    expect(screen.getByText(/^Stop at four rounds/)).toBeOnTheScreen();
  });

  test('the gentler link switches technique', async () => {
    const { services } = await openTechnique('box-breathing');
    await pressElement(screen.getByRole('link', { name: /^Gentler/ }));
    await pressTestId('play-pause');

    expect(services.player.track.source).toBe('diaphragmatic.m4a');
  });

  test('a longer length selects its own recording', async () => {
    const { services } = await openTechnique('beginner-meditation');
    await pressElement(screen.getByRole('radio', { name: '10 min' }));
    await pressTestId('play-pause');

    expect(services.player.track).toMatchObject({
      source: 'beginner_meditation_10.m4a',
      durationSeconds: 600,
    });
  });

  test('the whole script can be read', async () => {
    await openTechnique('panic-breathing');
    await pressButton('Read the script');

    expect(screen.getByText('3:55')).toBeOnTheScreen();
  });
});

describe('breathing', () => {
  test('paused at 20 s and rewound, 4-7-8 shows Hold with 6 s left', async () => {
    await playTechnique('four-seven-eight');
    await advanceTime(20_000);
    await pressTestId('play-pause');
    await pressTestId('seek-back');

    expect(screen.getByTestId('breath-phase')).toHaveTextContent('Hold');
    expect(screen.getByTestId('breath-count')).toHaveTextContent('6');
    expect(screen.getByTestId('caption')).toHaveTextContent(/^Hold softly/);
  });

  test('the elapsed time has a spoken label', async () => {
    await playTechnique('four-seven-eight');
    await renderSeconds(2);

    expect(screen.getByTestId('elapsed-time')).toHaveAccessibleName('0 minutes 2 seconds played');
  });

  test('inhale and exhale each vibrate once', async () => {
    const { services } = await playTechnique('four-seven-eight');
    await renderSeconds(12);

    expect(services.haptics.trigger.mock.calls).toEqual([['inhale'], ['exhale']]);
  });

  test('each phase is announced to screen readers once', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await playTechnique('four-seven-eight');
    await renderSeconds(12);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Inhale',
      'Hold',
      'Exhale',
    ]);
  });
});

describe('audio', () => {
  test('a recording has a volume control and the lock-screen note', async () => {
    await playTechnique('stop');

    expect(screen.getByRole('button', { name: 'Voice volume' })).toBeOnTheScreen();
    expect(screen.getByText('Keeps playing when your screen locks')).toBeOnTheScreen();
  });

  test('timed captions mention neither a voice nor the lock screen', async () => {
    await playTechnique('stop', WITHOUT_RECORDINGS);

    expect(screen.queryByRole('button', { name: 'Voice volume' })).toBeNull();
    expect(screen.queryByText(/screen locks|voice/)).toBeNull();
  });

  test('a failed recording is explained', async () => {
    const { services } = await openTechnique('stop');
    services.player.failsOnLoad = true;
    await pressTestId('play-pause');

    expect(screen.getByText(/^The voice couldn’t play/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('Back stops the guide and saves the session', async () => {
    const app = await playTechnique('stop');
    await advanceTime(3000);
    await pressTestId('back');

    expect(app.services.player.isPlaying).toBe(false);
    expect(getSessions(app)).toMatchObject([{ secondsListened: 3 }]);
  });

  test('the end of a linked technique returns to Quest Detail', async () => {
    const template = physicalTemplates.find(({ techniqueId }) => techniqueId !== null);
    const app = await renderApp({
      records: { dailyQuests: [createQuestRecord({ templateId: template.id })] },
    });
    await pressTestId('quest-card');
    await pressTestId('quest-start');
    await pressTestId('play-pause');
    await endRecording(app);

    expect(screen.getByTestId('toast')).toHaveTextContent(/\+5 XP/);
    expect(screen.getByTestId('mark-done')).toBeOnTheScreen();
  });
});
