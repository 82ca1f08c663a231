import { ClearDoneButton } from '../../components/board/ClearDoneButton';
import type { BoardDefinition } from '../../components/board/types';

export const KANBAN_BOARD: BoardDefinition = {
  name: 'kanban',
  preferredArrangement: 'row',
  lanes: [
    {
      id: 'todo',
      title: 'To do',
      description: 'These can wait their turn',
      emptyMessage: 'Start with one thing you could finish, like “Book the boiler service”.',
      icon: 'format-list-bulleted',
      tone: 'accent',
    },
    {
      id: 'doing',
      title: 'Doing',
      description: 'Just one or two at a time',
      emptyMessage: 'When you start on a card, hold it and drag it here, or tap it to move it.',
      icon: 'progress-clock',
      tone: 'physical',
    },
    {
      id: 'done',
      title: 'Done',
      description: 'What you’ve managed',
      emptyMessage: 'Finished cards gather here. Small ones count too.',
      icon: 'check-circle-outline',
      tone: 'success',
      headerAction: <ClearDoneButton boardName="kanban" />,
    },
  ],
};
