import { Board } from '../../components/board/Board';
import { ClearDoneButton } from '../../components/board/ClearDoneButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideBar } from '../../components/GuideBar';
import { MATRIX_BOARD } from './matrixBoard';

export function MatrixScreen() {
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="Eisenhower matrix" />
          <GuideBar techniqueId="eisenhower" />
        </>
      }
    >
      <Board board={MATRIX_BOARD} />
      <ClearDoneButton boardName="matrix" isFloating />
    </Screen>
  );
}
