import { useState } from 'react';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useAppDispatch } from '../../../hooks/store';
import { resetProgress } from '../../../store/persistence/thunks';
import { ResetSummary } from './ResetSummary';

export function ResetGroup() {
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmReset() {
    // The button stays pressable while the dialog animates out.
    if (isDialogVisible) {
      setIsDialogVisible(false);
      dispatch(resetProgress());
    }
  }

  return (
    <>
      <RowGroup label="Your data">
        <ListRow
          testID="reset"
          icon="trash-can-outline"
          tone="danger"
          title="Reset all progress"
          onPress={() => setIsDialogVisible(true)}
        />
      </RowGroup>
      <ConfirmDialog
        title="Reset all progress?"
        message="This can’t be undone. It deletes:"
        confirmLabel="Delete everything"
        isVisible={isDialogVisible}
        onConfirm={confirmReset}
        onClose={() => setIsDialogVisible(false)}
      >
        <ResetSummary />
      </ConfirmDialog>
    </>
  );
}
