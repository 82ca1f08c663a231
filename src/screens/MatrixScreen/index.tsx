import { Board } from '../../components/board/Board';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideBar } from '../../components/GuideBar';
import { MATRIX_BOARD } from './matrixBoard';
import { MatrixSummary } from './sections/MatrixSummary';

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
      <MatrixSummary />
      <Board board={MATRIX_BOARD} />
    </Screen>
  );
}
