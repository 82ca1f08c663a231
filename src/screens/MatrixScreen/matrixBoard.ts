import type { BoardDefinition } from '../../components/board/types';

export const MATRIX_BOARD: BoardDefinition = {
  name: 'matrix',
  preferredArrangement: 'grid',
  lanes: [
    {
      id: 1,
      title: 'Do first',
      description: 'Urgent and important',
      emptyMessage: 'Like a bill that’s due today.',
      icon: 'lightning-bolt-outline',
      tone: 'emotional',
    },
    {
      id: 2,
      title: 'Schedule',
      description: 'Important, not urgent',
      emptyMessage: 'Like the dentist, or an old friend.',
      icon: 'calendar-blank-outline',
      tone: 'mental',
    },
    {
      id: 3,
      title: 'Delegate',
      description: 'Urgent, less important',
      emptyMessage: 'Like a parcel run.',
      icon: 'account-arrow-right-outline',
      tone: 'physical',
    },
    {
      id: 4,
      title: 'Let go',
      description: 'Not urgent or important',
      emptyMessage: 'Like that dull book.',
      icon: 'leaf',
      tone: 'spiritual',
    },
  ],
};
