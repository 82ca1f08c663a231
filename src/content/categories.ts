import type { IconName } from '../types/content';
import type { Focus } from '../types/profile';

/** Display name and icon of each category, and of the `balanced` focus. */
export const CATEGORY_LABELS: Record<Focus, { label: string; icon: IconName }> = {
  balanced: { label: 'Balanced', icon: 'clover-outline' },
  physical: { label: 'Physical', icon: 'run' },
  mental: { label: 'Mental', icon: 'head-lightbulb-outline' },
  emotional: { label: 'Emotional', icon: 'heart-outline' },
  spiritual: { label: 'Spiritual', icon: 'meditation' },
};
