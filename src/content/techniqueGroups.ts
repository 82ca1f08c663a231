import type { TechniqueGroup } from '../types/content';

export const TECHNIQUE_GROUPS: { id: TechniqueGroup; label: string }[] = [
  { id: 'breathing', label: 'Breathing' },
  { id: 'relaxation', label: 'Relaxation' },
  { id: 'cognitive', label: 'Cognitive' },
  { id: 'mindfulness', label: 'Mindfulness' },
  { id: 'time', label: 'Time management' },
];
