import type { GuideCue } from '../../src/types/content';

export const SAMPLE_RATE = 24_000;

const SILENCE_THRESHOLD = 0.005;
const FADE_SAMPLE_COUNT = SAMPLE_RATE * 0.005;

/** Removes leading and trailing silence, and fades both ends to avoid clicks. */
export function trimClip(samples: Float32Array): Float32Array {
  const isAudible = (sample: number) => Math.abs(sample) > SILENCE_THRESHOLD;
  const clip = samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
  return clip.map((sample, index) => {
    const distanceToEdge = Math.min(index + 1, clip.length - index);
    return sample * Math.min(1, distanceToEdge / FADE_SAMPLE_COUNT);
  });
}

/** Places each cue's clip at its start time. Throws if a clip is empty or overlaps the next cue. */
export function assembleTimeline(
  cues: GuideCue[],
  durationSeconds: number,
  getClip: (text: string) => Float32Array,
): Float32Array {
  const timeline = new Float32Array(durationSeconds * SAMPLE_RATE);
  cues.forEach(({ startSeconds, text }, index) => {
    const clip = getClip(text);
    const clipSeconds = clip.length / SAMPLE_RATE;
    const availableSeconds = (cues[index + 1]?.startSeconds ?? durationSeconds) - startSeconds;
    if (clip.length === 0 || clipSeconds > availableSeconds) {
      throw new Error(
        `Clip "${text}" lasts ${clipSeconds.toFixed(2)} s: expected more than 0 and at most ${availableSeconds} s`,
      );
    }
    timeline.set(clip, startSeconds * SAMPLE_RATE);
  });
  return timeline;
}
