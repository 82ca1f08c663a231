import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../../hooks/store';
import { saveQuestNote } from '../../../store/quests/thunks';
import type { DailyQuest } from '../../../types/progress';

const AUTOSAVE_DELAY_MS = 1000;

/** Holds the typed note. Saves it after a pause in typing, on backgrounding and on unmount. */
export function useQuestNote(quest: DailyQuest) {
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(quest.note ?? '');
  const saveNote = useEffectEvent(() => dispatch(saveQuestNote(quest.id, note)));

  useEffect(() => {
    const timer = setTimeout(() => saveNote(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveNote());
    return () => {
      subscription.remove();
      saveNote();
    };
  }, []);

  return [note, setNote] as const;
}
