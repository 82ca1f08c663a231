export interface ThinkingTrap {
  /** The label in kebab case, which lets the diary search match a stored id by its label. */
  id: string;
  label: string;
  description: string;
}

export const THINKING_TRAPS: ThinkingTrap[] = [
  {
    id: 'catastrophising',
    label: 'Catastrophising',
    description: 'Jumping to the worst that could happen.',
  },
  {
    id: 'fortune-telling',
    label: 'Fortune telling',
    description: 'Treating a prediction as a fact.',
  },
  { id: 'mind-reading', label: 'Mind reading', description: 'Guessing what others think of you.' },
  { id: 'all-or-nothing', label: 'All or nothing', description: 'Seeing only perfect or ruined.' },
  {
    id: 'overgeneralising',
    label: 'Overgeneralising',
    description: 'Turning one time into “always” or “never”.',
  },
  { id: 'filtering', label: 'Filtering', description: 'Leaving out whatever went well.' },
  {
    id: 'taking-it-personally',
    label: 'Taking it personally',
    description: 'Assuming that you must be the cause.',
  },
  {
    id: 'feelings-as-proof',
    label: 'Feelings as proof',
    description: 'Believing it because it feels true.',
  },
  { id: 'rigid-rules', label: 'Rigid rules', description: 'Holding tight to “should” and “must”.' },
  { id: 'labelling', label: 'Labelling', description: 'Summing a person up in one harsh word.' },
];

/** Omits ids that are not in the catalogue. */
export function listThinkingTraps(trapIds: string[]): ThinkingTrap[] {
  return THINKING_TRAPS.filter(trap => trapIds.includes(trap.id));
}
