const PROGRESS_INTERVAL_MS = 250;

/**
 * Plays on Jest's timers. Set `failsOnLoad` or `neverStarts` to simulate a bad file, and
 * `loadDurationMs` for a slow one. `stopProgress` stalls without an event, as a call does on Android.
 */
export function createFakePlayer() {
  const listeners = new Set();
  let progressTimer;

  const player = {
    failsOnLoad: false,
    neverStarts: false,
    loadDurationMs: 0,
    track: null,
    isPlaying: false,
    positionSeconds: 0,
    volume: 1,

    stopProgress,
    emitEvent(event) {
      [...listeners].forEach(listener => listener(event));
    },
    async load(track) {
      stopProgress();
      if (player.loadDurationMs > 0) {
        await new Promise(resolve => setTimeout(resolve, player.loadDurationMs));
      }
      if (player.failsOnLoad) {
        throw new Error(`Injected load failure: source ${track.source}`);
      }
      player.track = track;
      player.positionSeconds = 0;
    },
    async play() {
      if (player.track && !player.isPlaying && !player.neverStarts) {
        player.isPlaying = true;
        progressTimer = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
        player.emitEvent({ type: 'playing' });
      }
    },
    async pause() {
      stopProgress();
      player.emitEvent({ type: 'paused' });
    },
    async seekTo(positionSeconds) {
      player.positionSeconds = positionSeconds;
    },
    async setVolume(volume) {
      player.volume = volume;
    },
    async stop() {
      stopProgress();
      player.track = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function stopProgress() {
    clearInterval(progressTimer);
    player.isPlaying = false;
  }

  function advancePosition() {
    const { durationSeconds, isLooping } = player.track;
    player.positionSeconds += PROGRESS_INTERVAL_MS / 1000;
    if (player.positionSeconds >= durationSeconds && !isLooping) {
      stopProgress();
      player.emitEvent({ type: 'ended' });
    } else {
      player.positionSeconds %= durationSeconds;
      player.emitEvent({ type: 'progress', positionSeconds: player.positionSeconds });
    }
  }

  return player;
}
