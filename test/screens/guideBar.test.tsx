import { screen } from '@testing-library/react-native';
import { pressButton, pressTestId, typeText } from '../support/app';
import { endRecording, openTechnique, playTechnique } from '../support/playerScreen';

describe('a time-management technique', () => {
  test.each(['pomodoro', 'eisenhower', 'kanban'])(
    '%s opens a tool that offers its guide',
    async techniqueId => {
      const { services } = await openTechnique(techniqueId);
      await pressTestId('guide-start');

      expect(services.player.track.source).toBe(`${techniqueId}.m4a`);
    },
  );

  test('a guide started from a tool stops when the tool is left', async () => {
    const { services } = await openTechnique('kanban');
    await pressTestId('guide-start');
    await pressTestId('back');

    expect(services.player.isPlaying).toBe(false);
  });

  test.each([
    ['two-minute-rule', 'column-todo'],
    ['time-blocking', 'pomodoro-time'],
  ])('the end of %s leads on to its tool', async (techniqueId, toolTestId) => {
    await endRecording(await playTechnique(techniqueId));

    expect(screen.getByTestId(toolTestId)).toBeOnTheScreen();
  });
});

describe('a writing technique', () => {
  test.each(['restructuring', 'thought-diary', 'decatastrophising', 'best-friend'])(
    '%s opens a diary entry while its guide continues',
    async techniqueId => {
      const { store } = await playTechnique(techniqueId);

      expect(screen.getByTestId('diary-situation')).toBeOnTheScreen();
      expect(store.getState().playback).toMatchObject({ techniqueId, status: 'playing' });
    },
  );

  test.each(['Pause guide', 'Stop guide'])('"%s" on the form silences the guide', async label => {
    const { services } = await playTechnique('best-friend');
    await pressButton(label);

    expect(services.player.isPlaying).toBe(false);
  });

  test('a guide that ends during typing leaves the form as it is', async () => {
    const app = await playTechnique('best-friend');
    await typeText('diary-situation', 'Half a sen');
    await endRecording(app);

    expect(screen.getByTestId('diary-situation')).toHaveDisplayValue('Half a sen');
  });

  test('leaving the form after the guide ended skips the Player', async () => {
    await endRecording(await playTechnique('best-friend'));
    await pressTestId('back');

    expect(screen.getByTestId('technique-best-friend')).toBeOnTheScreen();
  });
});
