import { EventEmitter } from 'node:events';

const ANDROID_RESET_DELAY_MS = 300;
const BUFFERING_DELAY_MS = 50;
const IOS_REPLAY_DELAY_MS = 32;

const ENUMS = {
  Event: {
    PlaybackState: 'playback-state',
    PlaybackPlayWhenReadyChanged: 'playback-play-when-ready-changed',
    PlaybackProgressUpdated: 'playback-progress-updated',
    RemotePlay: 'remote-play',
    RemotePause: 'remote-pause',
    RemoteStop: 'remote-stop',
    RemoteJumpBackward: 'remote-jump-backward',
    RemoteDuck: 'remote-duck',
  },
  State: { Playing: 'playing', Ended: 'ended', Error: 'error' },
  RepeatMode: { Off: 0, Track: 1, Queue: 2 },
  Capability: { Play: 'play', Pause: 'pause', Stop: 'stop', JumpBackward: 'jumpBackward' },
  AndroidAudioContentType: { Speech: 'speech' },
  IOSCategoryMode: { SpokenAudio: 'spokenAudio' },
  AppKilledPlaybackBehavior: {
    StopPlaybackAndRemoveNotification: 'stop-playback-and-remove-notification',
  },
};

/** Asset ids that make `add` reject, and that fail after `add` has resolved. */
export const MISSING_SOURCE = 404;
export const CORRUPT_SOURCE = 500;

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/**
 * Models track-player 4.1.2 over KotlinAudio 2.1.0 or SwiftAudioEx 1.1.0, on Jest's timers.
 * `native` is the player's state. Events reach JavaScript `native.eventDelayMs` after they occur.
 */
export function createFakeTrackPlayer(platform) {
  const isAndroid = platform === 'android';
  const emitter = new EventEmitter();
  const native = {
    isAppInBackground: false,
    eventDelayMs: 1,
    setupOptions: null,
    options: {},
    queue: [],
    state: 'none',
    playWhenReady: false,
    isBuffered: false,
    isInCall: false,
    position: 0,
    deferredSeekPosition: null,
    repeatMode: ENUMS.RepeatMode.Off,
    volume: 1,
  };
  let bufferingTimer;
  let progressTimer;

  function emitEvent(name, payload) {
    setTimeout(() => emitter.emit(name, payload), native.eventDelayMs);
  }

  function emitProgress() {
    emitEvent('playback-progress-updated', { position: native.position });
  }

  function setState(state) {
    if (state !== native.state) {
      native.state = state;
      emitEvent('playback-state', { state });
    }
  }

  function setPlayWhenReady(playWhenReady, { updatesState = true } = {}) {
    if (playWhenReady !== native.playWhenReady) {
      native.playWhenReady = playWhenReady;
      emitEvent('playback-play-when-ready-changed', { playWhenReady });
      if (native.isBuffered && updatesState) {
        setState(playWhenReady ? 'playing' : 'paused');
      }
    }
  }

  function finishBuffering() {
    if (native.queue[0].url === CORRUPT_SOURCE) {
      setState('error');
      return;
    }
    native.isBuffered = true;
    native.position = native.deferredSeekPosition ?? native.position;
    native.deferredSeekPosition = null;
    setState(native.playWhenReady ? 'playing' : 'ready');
  }

  function finishTrack() {
    if (native.repeatMode === ENUMS.RepeatMode.Off) {
      setState('ended');
      return;
    }
    native.position = 0;
    if (isAndroid) {
      ['loading', 'ready', 'playing'].forEach(setState);
    } else if (native.repeatMode === ENUMS.RepeatMode.Track) {
      setPlayWhenReady(false);
      setTimeout(() => setPlayWhenReady(true), IOS_REPLAY_DELAY_MS);
    }
  }

  function advancePosition(intervalSeconds) {
    if (native.state === 'playing' && native.playWhenReady && !native.isInCall) {
      native.position += intervalSeconds;
      emitProgress();
      if (native.position >= native.queue[0].duration) {
        finishTrack();
      }
    }
  }

  async function setupPlayer(options) {
    if (native.setupOptions) {
      throw createNativeError('player_already_initialized');
    }
    if (isAndroid && native.isAppInBackground) {
      throw createNativeError('android_cannot_setup_player_in_background');
    }
    native.setupOptions = options;
  }

  const commands = {
    updateOptions(options) {
      const intervalSeconds = options.progressUpdateEventInterval;
      native.options = options;
      clearInterval(progressTimer);
      progressTimer = setInterval(() => advancePosition(intervalSeconds), intervalSeconds * 1000);
    },
    add(track) {
      if (track.url === MISSING_SOURCE) {
        throw createNativeError('invalid_track_object');
      }
      if (native.queue.push(track) === 1) {
        setState('loading');
        bufferingTimer = setTimeout(finishBuffering, BUFFERING_DELAY_MS);
      }
    },
    async reset() {
      clearTimeout(bufferingTimer);
      native.isBuffered = false;
      setState('stopped');
      setPlayWhenReady(false);
      if (isAndroid) {
        await new Promise(resolve => setTimeout(resolve, ANDROID_RESET_DELAY_MS));
      }
      Object.assign(native, { queue: [], position: 0 });
    },
    seekTo(position) {
      if (isAndroid) {
        native.position = position;
      } else if (native.isBuffered) {
        native.position = position;
        emitProgress();
      } else {
        native.deferredSeekPosition = position;
      }
    },
    play: () => setPlayWhenReady(!(isAndroid && native.isInCall)),
    pause: () => setPlayWhenReady(false),
    setVolume: volume => Object.assign(native, { volume }),
    setRepeatMode: repeatMode => Object.assign(native, { repeatMode }),
    getPlaybackState: () => ({ state: native.state }),
    getPlayWhenReady: () => native.playWhenReady,
    getProgress: () => ({ position: native.position }),
  };

  const trackPlayer = {
    setupPlayer: jest.fn(setupPlayer),
    addEventListener: (name, listener) => emitter.on(name, listener),
  };
  for (const [name, command] of Object.entries(commands)) {
    trackPlayer[name] = jest.fn(async argument => {
      if (!native.setupOptions) {
        throw createNativeError('player_not_initialized');
      }
      return command(argument);
    });
  }

  return {
    library: { default: trackPlayer, ...ENUMS },
    native,
    /** `name` is a key of `Capability`. A control that is not enabled sends nothing. */
    pressRemoteControl(name) {
      if (native.options.capabilities.includes(ENUMS.Capability[name])) {
        emitEvent(ENUMS.Event[`Remote${name}`], { interval: native.options.backwardJumpInterval });
      }
    },
    setCallActive(isInCall) {
      const { autoHandleInterruptions } = native.setupOptions;
      native.isInCall = isInCall;
      if (!isAndroid || !autoHandleInterruptions) {
        emitEvent('remote-duck', { paused: isInCall });
      }
      if (!isAndroid && autoHandleInterruptions && !isInCall) {
        setPlayWhenReady(true);
      }
    },
    disconnectHeadphones: () => setPlayWhenReady(false, { updatesState: isAndroid }),
  };
}
