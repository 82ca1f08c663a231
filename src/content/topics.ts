import type { Category } from '../types/category';
import type { IconName, Topic } from '../types/content';

interface TopicDetails {
  label: string;
  description: string;
  icon: IconName;
  /** A topic that unlocks by category has the colour of that category. */
  tone: Category | 'accent';
  hasCrisisNote?: boolean;
}

export const TOPIC_DETAILS: Record<Topic, TopicDetails> = {
  'self-development': {
    label: 'Self-development',
    description: 'Work out what matters to you, and move towards it at your own pace.',
    icon: 'compass-outline',
    tone: 'accent',
  },
  mindfulness: {
    label: 'Mindfulness',
    description: 'Notice what is here, sitting still or in the middle of a busy day.',
    icon: 'meditation',
    tone: 'spiritual',
  },
  anxiety: {
    label: 'Anxiety',
    description: 'Understand panic, worry and fear, and what helps them loosen.',
    icon: 'weather-windy',
    tone: 'emotional',
    hasCrisisNote: true,
  },
  sleep: {
    label: 'Sleep',
    description: 'Help for tonight, and small changes for the nights to come.',
    icon: 'weather-night',
    tone: 'physical',
  },
  productivity: {
    label: 'Productivity',
    description: 'Begin, keep your focus and finish without wearing yourself out.',
    icon: 'bullseye-arrow',
    tone: 'mental',
  },
  'stress-relief': {
    label: 'Stress relief',
    description: 'Settle your body, lighten the load and rest properly.',
    icon: 'waves',
    tone: 'spiritual',
  },
  'emotional-intelligence': {
    label: 'Emotional intelligence',
    description: 'Make sense of your own feelings and meet other people’s with care.',
    icon: 'heart-outline',
    tone: 'emotional',
  },
  habits: {
    label: 'Habits',
    description: 'Start small, keep going and pick things up again after a gap.',
    icon: 'autorenew',
    tone: 'physical',
  },
  'time-management': {
    label: 'Time management',
    description: 'See where your hours go, and give more of them to what counts.',
    icon: 'timer-sand',
    tone: 'mental',
  },
  'mental-health': {
    label: 'Mental health',
    description: 'Look after your mind in harder times, and know when to ask for help.',
    icon: 'head-heart-outline',
    tone: 'accent',
    hasCrisisNote: true,
  },
};
