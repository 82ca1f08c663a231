import type { Technique } from '../types/content';
import techniques from './techniqueCatalogue.json';

export const TECHNIQUES = techniques as Technique[];

export const TECHNIQUES_BY_ID: ReadonlyMap<string, Technique> = new Map(
  TECHNIQUES.map(technique => [technique.id, technique]),
);

export function getTechnique(techniqueId: string): Technique {
  const technique = TECHNIQUES_BY_ID.get(techniqueId);
  if (!technique) {
    throw new Error(`Unknown techniqueId "${techniqueId}"`);
  }
  return technique;
}
