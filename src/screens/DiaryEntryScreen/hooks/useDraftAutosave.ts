import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useAppDispatch } from '../../../hooks/store';
import { updateDraft } from '../../../store/diary/thunks';
import type { DiaryDraft } from '../../../types/diary';

/**
 * Stores each change at once, so that a kill loses nothing. Drafts have their own small storage
 * key, and the persistence queue merges the changes that arrive during a write.
 */
export function useDraftAutosave(): void {
  const dispatch = useAppDispatch();
  const form = useForm<DiaryDraft>();
  useEffect(
    () => form.subscribe(({ values }) => dispatch(updateDraft(values)), { values: true }),
    [form, dispatch],
  );
}
