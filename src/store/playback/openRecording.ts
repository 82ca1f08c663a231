import type { AudioPlayer, AudioTrack, PlayerEvent } from '../../services/player';

export type RecordingEvent = PlayerEvent | { type: 'loaded' };

/** Commands have no effect before the `loaded` event or after `close`. */
export interface Recording {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  setVolume(volume: number): void;
  close(): void;
}

/** Loads `track` and reports only its events. A rejected command is reported as `error`. */
export function openRecording(
  player: AudioPlayer,
  track: AudioTrack,
  listener: (event: RecordingEvent) => void,
): Recording {
  let state: 'loading' | 'loaded' | 'closed' = 'loading';

  function emitEvent(event: RecordingEvent): void {
    if (state !== 'closed') {
      listener(event);
    }
  }

  async function runCommand(command: () => Promise<void>): Promise<void> {
    if (state === 'loaded') {
      await command().catch(() => emitEvent({ type: 'error' }));
    }
  }

  const unsubscribe = player.subscribe(event => {
    // Until the load completes, events describe the previous track.
    if (state === 'loaded') {
      listener(event);
    }
  });

  player.load(track).then(
    () => {
      if (state === 'loading') {
        state = 'loaded';
        emitEvent({ type: 'loaded' });
      }
    },
    () => emitEvent({ type: 'error' }),
  );

  return {
    play: () => runCommand(() => player.play()),
    pause: () => runCommand(() => player.pause()),
    setVolume: volume => runCommand(() => player.setVolume(volume)),
    seekTo: positionSeconds => runCommand(() => player.seekTo(positionSeconds)),
    close() {
      if (state !== 'closed') {
        state = 'closed';
        unsubscribe();
        // Rejects if the player never initialised, in which case nothing is playing.
        player.stop().catch(() => {});
      }
    },
  };
}
