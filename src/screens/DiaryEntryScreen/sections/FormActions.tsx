import { useState } from 'react';
import { useForm } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectHasDraft } from '../../../store/diary/selectors';
import { discardDraft } from '../../../store/diary/thunks';
import { toastShown } from '../../../store/feedback/slice';
import type { DiaryDraft } from '../../../types/diary';
import { FIELD_TEXTS } from '../fieldTexts';

const NEW_ENTRY_QUESTION = {
  title: 'Discard this draft?',
  message: 'What you’ve written here will be cleared. This can’t be undone.',
};
const EDIT_QUESTION = {
  title: 'Discard your changes?',
  message: 'The entry will go back to how you last saved it.',
};

export function FormActions({ entryId, isNew }: { entryId: string; isNew: boolean }) {
  const dispatch = useAppDispatch();
  const form = useForm<DiaryDraft>();
  const hasDraft = useAppSelector(state => selectHasDraft(state, entryId));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function submitForm() {
    form.submit();
    // An invalid field can be scrolled out of view, so a toast names it too.
    const { errors = {} } = form.getState();
    const details = Object.entries(FIELD_TEXTS)
      .filter(([name]) => errors[name])
      .map(([name, { label }]) => `${label}: ${errors[name]}`);
    if (details.length > 0) {
      dispatch(toastShown({ tone: 'error', message: 'Not saved yet', details }));
    }
  }

  function revertForm() {
    setIsDialogVisible(false);
    form.restart(dispatch(discardDraft(entryId)));
  }

  return (
    <View style={styles.row}>
      {hasDraft && (
        <Button
          testID="diary-discard"
          variant="cancel"
          label="Discard"
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <Button testID="diary-save" label="Save" onPress={submitForm} style={styles.saveButton} />
      <ConfirmDialog
        {...(isNew ? NEW_ENTRY_QUESTION : EDIT_QUESTION)}
        confirmLabel="Discard"
        isVisible={isDialogVisible}
        onConfirm={revertForm}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  saveButton: { flexGrow: 1 },
});
