import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { IconButton } from '../../../components/common/IconButton';
import { useActiveModalId } from '../../../contexts/ModalHostContext';
import { useAppDispatch } from '../../../hooks/store';
import { entryDeleted } from '../../../store/diary/slice';

export function DeleteControl({ entryId }: { entryId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeModalId = useActiveModalId();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleted'>('idle');

  // On iOS the screen presents the dialog, so it must stay until the dialog is dismissed.
  useEffect(() => {
    if (status === 'deleted' && activeModalId === null) {
      navigation.goBack();
    }
  }, [status, activeModalId, navigation]);

  function deleteEntry() {
    dispatch(entryDeleted({ id: entryId }));
    setStatus('deleted');
  }

  return (
    <>
      <IconButton
        testID="diary-delete"
        icon="trash-can-outline"
        accessibilityLabel="Delete entry"
        onPress={() => setStatus('confirming')}
      />
      <ConfirmDialog
        title="Delete this entry?"
        message="It will be removed from this phone, with any unsaved changes. This can’t be undone."
        confirmLabel="Delete"
        isVisible={status === 'confirming'}
        onConfirm={deleteEntry}
        onClose={() => status === 'confirming' && setStatus('idle')}
      />
    </>
  );
}
