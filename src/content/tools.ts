import type { IconName, Tool } from '../types/content';

export const TOOLS: Record<Tool, { name: string; shortName: string; icon: IconName }> = {
  diary: { name: 'Thought diary', shortName: 'Diary', icon: 'notebook-edit-outline' },
  pomodoro: { name: 'Pomodoro timer', shortName: 'Pomodoro', icon: 'timer-outline' },
  matrix: { name: 'Eisenhower matrix', shortName: 'Matrix', icon: 'view-grid-outline' },
  kanban: { name: 'Kanban board', shortName: 'Kanban', icon: 'view-column-outline' },
};
