import { useState } from 'react';
import { validateLength } from '../../../rules/input';
import { MAX_TITLE_LENGTH, validateTitle } from '../../../rules/tasks';
import type { EditorTarget } from './useEditorTarget';

const NEW_TASK_KEY = 'new';

/** Holds the typed title. Unsaved text is kept per task and returns when the task is reopened. */
export function useTitleDraft(target: EditorTarget) {
  const [unsavedTexts, setUnsavedTexts] = useState<Record<string, string | undefined>>({});
  const draftKey = target.mode === 'edit' ? target.task.id : NEW_TASK_KEY;
  const savedTitle = target.mode === 'edit' ? target.task.title : '';
  const initialField = { target, text: unsavedTexts[draftKey] ?? savedTitle, isSubmitted: false };
  const [lastField, setField] = useState(initialField);
  const { text, isSubmitted } = lastField.target === target ? lastField : initialField;

  function setUnsavedText(unsavedText: string | undefined) {
    setUnsavedTexts(texts => ({ ...texts, [draftKey]: unsavedText }));
  }

  function changeText(nextText: string) {
    setField({ target, text: nextText, isSubmitted: false });
    setUnsavedText(nextText.trim() === '' ? undefined : nextText);
  }

  /** Returns true if `text` is valid, in which case the caller must save it. */
  function submitText(): boolean {
    const isValid = validateTitle(text) === undefined;
    setField({ target, text, isSubmitted: true });
    if (isValid) {
      setUnsavedText(undefined);
    }
    return isValid;
  }

  // A blank field is an error only after an attempt to save it.
  const error = isSubmitted ? validateTitle(text) : validateLength(text, MAX_TITLE_LENGTH);
  return { text, error, changeText, submitText };
}
