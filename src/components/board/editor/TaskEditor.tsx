import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useAppDispatch } from '../../../hooks/store';
import { validateLength } from '../../../rules/input';
import { MAX_TITLE_LENGTH, TASK_NOUNS } from '../../../rules/tasks';
import { toastShown } from '../../../store/feedback/slice';
import { deleteTask, renameTask } from '../../../store/tasks/thunks';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import type { BoardDefinition, LaneDefinition } from '../types';
import { LanePicker } from './LanePicker';
import { TaskActions } from './TaskActions';
import type { EditorTarget } from './useEditorTarget';
import { useTitleDraft } from './useTitleDraft';

interface TaskEditorProps {
  board: BoardDefinition;
  target: EditorTarget;
  isVisible: boolean;
  onSelectLane(lane: LaneDefinition): void;
  onAdd(taskId: string, text: string, lane: LaneDefinition): void;
  onMove(taskId: string, lane: LaneDefinition): void;
  onClose(): void;
}

export function TaskEditor(props: TaskEditorProps) {
  const { board, target, isVisible, onSelectLane, onAdd, onMove, onClose } = props;
  const dispatch = useAppDispatch();
  const { text, error, changeText, submitText } = useTitleDraft(board.name, target);
  const inputRef = useRef<TextInput>(null);
  const isNew = target.mode === 'add';

  /** Returns false, and leaves the sheet open, if the title is invalid. */
  function saveAndClose(): boolean {
    if (!submitText()) {
      return false;
    }
    if (isNew) {
      onAdd(target.taskId, text, target.lane);
    } else {
      dispatch(renameTask(target.task.id, text));
    }
    onClose();
    return true;
  }

  /** Saves a valid edit. Any other text stays in its draft. */
  function closeSheet() {
    onClose();
    if (isNew) {
      return;
    }
    const lengthError = validateLength(text, MAX_TITLE_LENGTH);
    if (lengthError) {
      const message = 'The new title isn’t saved yet';
      dispatch(toastShown({ tone: 'error', message, details: [lengthError] }));
    } else if (submitText()) {
      dispatch(renameTask(target.task.id, text));
    }
  }

  function saveAndMove(taskId: string, lane: LaneDefinition) {
    if (saveAndClose()) {
      onMove(taskId, lane);
    }
  }

  function closeAndDelete(taskId: string) {
    closeSheet();
    dispatch(deleteTask(taskId));
  }

  return (
    <Sheet
      title={`${isNew ? 'New' : 'Edit'} ${TASK_NOUNS[board.name]}`}
      isVisible={isVisible}
      // With `autoFocus`, Android focuses the input before its window can show a keyboard.
      onShow={isNew ? () => inputRef.current?.focus() : undefined}
      onClose={closeSheet}
      closeLabel="Close"
      primaryAction={
        <Button testID="task-save" label={isNew ? 'Add' : 'Save'} onPress={saveAndClose} />
      }
    >
      <TextField
        ref={inputRef}
        testID="task-title"
        label="Title"
        placeholder="What’s next?"
        value={text}
        // Autocorrect can report a change after a save, which must not start a new draft.
        onChangeText={isVisible ? changeText : undefined}
        characterLimit={MAX_TITLE_LENGTH}
        error={error}
        multiline={!isNew}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={saveAndClose}
      />
      {isNew ? (
        <LanePicker lanes={board.lanes} selectedLane={target.lane} onSelect={onSelectLane} />
      ) : (
        <TaskActions
          lanes={board.lanes}
          task={target.task}
          isEnabled={isVisible}
          onMove={saveAndMove}
          onDelete={closeAndDelete}
        />
      )}
    </Sheet>
  );
}
