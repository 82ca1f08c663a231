import { useEffect } from 'react';
import { indexEntries } from '../../../rules/diarySearch';
import type { DiaryEntry } from '../../../types/diary';

const BATCH_SIZE = 100;

/** Indexes `entries` in short tasks, so that the first keystroke of a search does not have to. */
export function useSearchIndexing(entries: DiaryEntry[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(startIndex: number) {
      timer = setTimeout(() => {
        const endIndex = startIndex + BATCH_SIZE;
        indexEntries(entries.slice(startIndex, endIndex));
        if (endIndex < entries.length) {
          scheduleBatch(endIndex);
        }
      }, 0);
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [entries]);
}
