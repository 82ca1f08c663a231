import { Board } from '../../components/board/Board';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideBar } from '../../components/GuideBar';
import { KANBAN_BOARD } from './kanbanBoard';

export function KanbanScreen() {
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="Kanban board" />
          <GuideBar techniqueId="kanban" />
        </>
      }
    >
      <Board board={KANBAN_BOARD} />
    </Screen>
  );
}
