import { getGuide } from '../../src/content/guides';
import { TECHNIQUES } from '../../src/content/techniques';
import { computeHash } from './manifest';

export const GUIDES = TECHNIQUES.flatMap(({ id, minutes, longerMinutes }) =>
  [minutes, ...longerMinutes].map(guideMinutes => getGuide(id, guideMinutes)),
);

/** A clip is the recording of one distinct cue text, so editing a cue changes its file name. */
export function getClipFileName(text: string): string {
  return `${computeHash(text)}.wav`;
}
