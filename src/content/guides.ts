import type { GuideCue } from '../types/content';
import type { Guide } from '../types/guide';
import cuesByGuideId from './generated/guides.json';
import { getTechnique } from './techniques';

const CUES_BY_GUIDE_ID: Partial<Record<string, GuideCue[]>> = cuesByGuideId;

/** `minutes` is the technique's own length or one of its `longerMinutes`. */
export function getGuide(techniqueId: string, minutes: number): Guide {
  const technique = getTechnique(techniqueId);
  const guideId = minutes === technique.minutes ? techniqueId : `${techniqueId}-${minutes}`;
  const cues = CUES_BY_GUIDE_ID[guideId];
  if (!cues) {
    throw new Error(`No guide for techniqueId "${techniqueId}" with minutes ${minutes}`);
  }
  const audioFile = `${guideId.replace(/-/g, '_')}.m4a`;
  return { technique, durationSeconds: minutes * 60, cues, audioFile };
}
