import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { validateLength } from '../../../rules/input';
import { getNewTaskDraftId, MAX_TITLE_LENGTH, validateTitle } from '../../../rules/tasks';
import { selectTaskDraftById } from '../../../store/tasks/selectors';
import { updateTaskDraft } from '../../../store/tasks/thunks';
import type { BoardName } from '../../../types/task';
import type { EditorTarget } from './useEditorTarget';

/** Holds the typed title. Each change is stored as a draft, which returns when `target` reopens. */
export function useTitleDraft(boardName: BoardName, target: EditorTarget) {
  const dispatch = useAppDispatch();
  const draftId = target.mode === 'edit' ? target.task.id : getNewTaskDraftId(boardName);
  const savedTitle = target.mode === 'edit' ? target.task.title : '';
  const draft = useAppSelector(state => selectTaskDraftById(state, draftId));

  // Local state keeps the text on screen while the sheet closes, after a save removed the draft.
  const initialField = { target, text: draft?.title ?? savedTitle, isSubmitted: false };
  const [lastField, setField] = useState(initialField);
  const { text, isSubmitted } = lastField.target === target ? lastField : initialField;

  function changeText(nextText: string) {
    setField({ target, text: nextText, isSubmitted: false });
    dispatch(updateTaskDraft({ id: draftId, title: nextText }));
  }

  /** Returns true if `text` is valid, in which case the caller must save it. */
  function submitText(): boolean {
    setField({ target, text, isSubmitted: true });
    return validateTitle(text) === undefined;
  }

  // A blank field is an error only after an attempt to save it.
  const error = isSubmitted ? validateTitle(text) : validateLength(text, MAX_TITLE_LENGTH);
  return { text, error, changeText, submitText };
}
