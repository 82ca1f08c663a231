import type { DiaryFieldName } from '../../types/diary';

/** The guide scripts in content/guides name these labels. */
export const FIELD_TEXTS: Record<DiaryFieldName, { label: string; prompt: string }> = {
  situation: { label: 'Situation', prompt: 'Where were you? What happened?' },
  thought: { label: 'Thought', prompt: 'What went through your mind just then?' },
  emotion: { label: 'Emotion', prompt: 'One word will do: anxious, hurt, angry.' },
  intensityBefore: { label: 'Intensity', prompt: 'How strong was it, from 0 to 100?' },
  evidenceFor: { label: 'Evidence for', prompt: 'Which facts back the thought up?' },
  evidenceAgainst: { label: 'Evidence against', prompt: 'Which facts don’t fit it?' },
  balancedThought: { label: 'Balanced thought', prompt: 'What’s fair to say, hearing both sides?' },
  intensityAfter: { label: 'Intensity after', prompt: 'How strong is that same emotion now?' },
};
