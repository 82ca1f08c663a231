import type { AudioPlayer, PlayerEvent } from '../../src/services/player';

const CORRUPT_FILE_URL = 'data:audio/mp4;base64,AAAAAAAA';

export function createAudioElementPlayer(options: { corruptsFiles: boolean }): AudioPlayer {
  const audio = document.body.appendChild(document.createElement('audio'));
  const listeners = new Set<(event: PlayerEvent) => void>();

  function emitEvent(event: PlayerEvent): void {
    listeners.forEach(listener => listener(event));
  }

  audio.addEventListener('timeupdate', () => {
    if (!audio.paused) {
      emitEvent({ type: 'progress', positionSeconds: audio.currentTime });
    }
  });
  audio.addEventListener('pause', () => {
    if (!audio.ended) {
      emitEvent({ type: 'paused' });
    }
  });
  audio.addEventListener('playing', () => emitEvent({ type: 'playing' }));
  audio.addEventListener('ended', () => emitEvent({ type: 'ended' }));
  audio.addEventListener('error', () => emitEvent({ type: 'error' }));

  return {
    async load(track) {
      audio.src = options.corruptsFiles ? CORRUPT_FILE_URL : String(track.source);
      audio.loop = track.isLooping;
    },
    async play() {
      // Rejects if a pause interrupts it. A decoding failure is reported by the `error` event.
      audio.play().catch(() => {});
    },
    async pause() {
      audio.pause();
    },
    async seekTo(positionSeconds) {
      audio.currentTime = positionSeconds;
    },
    async setVolume(volume) {
      audio.volume = volume;
    },
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
