import { getGuide } from '../../content/guides';
import {
  advanceTimeline,
  applyProgress,
  applySeekBack,
  canAdvance,
  createTimeline,
  getPositionSeconds,
  getSecondsListened,
  hasAudioTimedOut,
  hasEnded,
  isNearEnd,
  setPosition,
} from '../../rules/guideTimeline';
import { isSessionCompleted, type SessionReport } from '../../rules/sessions';
import type { Services } from '../../services';
import { createStopwatch } from './createStopwatch';
import { openRecording, type Recording, type RecordingEvent } from './openRecording';
import { getPositionChannel } from './positionChannel';
import type { Playback, PlaybackChange } from './slice';

const TICK_INTERVAL_MS = 100;

interface RunnerContext {
  services: Services;
  getVolume(): number;
  onChange(change: PlaybackChange): void;
  /** Called once, as soon as enough was heard, and at the latest during `stop`. */
  onSessionCompleted(report: SessionReport): void;
}

export interface GuideRunner {
  pause(): void;
  resume(): void;
  seekBack(): void;
  applyVolume(): void;
  stop(): SessionReport;
}

/** Plays a guide from its recording, or from the clock if that is missing or fails. */
export function runGuide(playback: Playback, context: RunnerContext): GuideRunner {
  const { services, getVolume, onChange, onSessionCompleted } = context;
  const { sessionId: id, techniqueId, minutes, startedAt, isPanicHelp, audioStatus } = playback;
  const { technique, durationSeconds, audioFile } = getGuide(techniqueId, minutes);
  const measureElapsedMs = createStopwatch();
  let timeline = createTimeline({ durationMs: durationSeconds * 1000, isPanicHelp, audioStatus });
  let isPlaying = false;
  let isCompleted = false;
  let lastActiveAtMs = Date.now();
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let recording: Recording | undefined;

  function applyElapsedTime(): void {
    const elapsedMs = measureElapsedMs();
    if (isPlaying) {
      timeline = advanceTimeline(timeline, elapsedMs);
      // The start of the interval: after suspended timers its end can be on a later date.
      lastActiveAtMs = Date.now() - elapsedMs;
    }
  }

  function createReport(): SessionReport {
    const secondsListened = getSecondsListened(timeline);
    return { id, techniqueId, startedAt, secondsListened, durationSeconds, lastActiveAtMs };
  }

  function publishProgress(): void {
    getPositionChannel(services).set({
      positionSeconds: getPositionSeconds(timeline),
      timestampMs: Date.now(),
      isAdvancing: isPlaying && canAdvance(timeline),
    });
    const report = createReport();
    if (!isCompleted && isSessionCompleted(report)) {
      isCompleted = true;
      onSessionCompleted(report);
    }
  }

  function setPlaying(shouldPlay: boolean): void {
    applyElapsedTime();
    isPlaying = shouldPlay;
    clearInterval(tickTimer);
    tickTimer = shouldPlay ? setInterval(handleTick, TICK_INTERVAL_MS) : undefined;
    publishProgress();
  }

  function switchToCaptions(): void {
    recording?.close();
    timeline = { ...timeline, audioStatus: 'failed' };
    onChange({ audioStatus: 'failed' });
  }

  function handleTick(): void {
    applyElapsedTime();
    publishProgress();
    if (hasEnded(timeline)) {
      onChange({ status: 'finished' });
    } else if (hasAudioTimedOut(timeline)) {
      switchToCaptions();
    }
  }

  // Timers stop while Android is locked, so these events alone must carry a guide to its end.
  function handleRecordingEvent(event: RecordingEvent): void {
    applyElapsedTime();
    switch (event.type) {
      case 'loaded':
        recording?.setVolume(getVolume());
        recording?.seekTo(getPositionSeconds(timeline));
        if (isPlaying) {
          recording?.play();
        }
        break;
      case 'progress':
        if (timeline.audioStatus === 'loading') {
          onChange({ audioStatus: 'started' });
        }
        timeline = applyProgress(timeline, event.positionSeconds * 1000);
        publishProgress();
        break;
      case 'playing':
      case 'paused':
        // A newly loaded track may report `paused` before it starts.
        if (timeline.audioStatus === 'started') {
          setPlaying(event.type === 'playing');
          onChange({ status: event.type });
        }
        break;
      case 'ended':
        if (isNearEnd(timeline)) {
          timeline = setPosition(timeline, timeline.durationMs);
          onChange({ status: 'finished' });
        } else {
          switchToCaptions();
        }
        break;
      case 'stopped':
        onChange({ status: 'finished' });
        break;
      case 'error':
        switchToCaptions();
    }
  }

  setPlaying(true);
  const source = services.audioSources[audioFile];
  if (source !== undefined) {
    const track = { source, title: technique.title, durationSeconds, isLooping: isPanicHelp };
    recording = openRecording(services.player, track, handleRecordingEvent);
  }

  return {
    pause() {
      setPlaying(false);
      recording?.pause();
    },
    resume() {
      setPlaying(true);
      recording?.play();
    },
    seekBack() {
      applyElapsedTime();
      timeline = applySeekBack(timeline);
      recording?.seekTo(getPositionSeconds(timeline));
      publishProgress();
    },
    applyVolume: () => recording?.setVolume(getVolume()),
    stop() {
      setPlaying(false);
      recording?.close();
      return createReport();
    },
  };
}
