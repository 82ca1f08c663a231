import type { GuideCue } from '../types/content';
import type { AudioStatus, Guide } from '../types/guide';
import { describePhase, getBreathState } from './breathing';

export function getInitialAudioStatus(
  guide: Guide,
  audioSources: Record<string, unknown>,
): AudioStatus {
  return audioSources[guide.audioFile] === undefined ? 'missing' : 'loading';
}

export function isCaptionMode(audioStatus: AudioStatus): boolean {
  return audioStatus === 'missing' || audioStatus === 'failed';
}

/** Returns the latest cue that has started. It stays current through the silence after it. */
export function getCurrentCue(cues: GuideCue[], positionSeconds: number): GuideCue {
  return cues.reduce((current, cue) => (cue.startSeconds <= positionSeconds ? cue : current));
}

export function getLongestCues(cues: GuideCue[], count: number): GuideCue[] {
  return [...cues].sort((first, second) => second.text.length - first.text.length).slice(0, count);
}

/**
 * Returns the text for a screen reader: the breath phase, and the caption if no voice speaks it.
 * A phase and a cue that start together are joined, as one announcement interrupts another.
 */
export function getAnnouncement(
  guide: Guide,
  positionSeconds: number,
  audioStatus: AudioStatus,
): string | null {
  const breath = getBreathState(guide.technique, positionSeconds);
  if (!isCaptionMode(audioStatus)) {
    return breath && describePhase(breath);
  }
  const cue = getCurrentCue(guide.cues, positionSeconds);
  if (!breath || breath.startSeconds < cue.startSeconds) {
    return cue.text;
  }
  const phaseText = describePhase(breath);
  return breath.startSeconds === cue.startSeconds ? `${phaseText}. ${cue.text}` : phaseText;
}
