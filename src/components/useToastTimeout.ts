import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAppDispatch } from '../hooks/store';
import { toastDismissed, type Toast } from '../store/feedback/slice';

const BASE_TIMEOUT_MS = 2000;
/** About 120 words a minute. */
const TIMEOUT_PER_CHARACTER_MS = 80;
/** For a `dispatch` action such as Undo, which no screen offers once the toast is gone. */
const MIN_DISPATCH_TIMEOUT_MS = 10_000;
const SCREEN_READER_MULTIPLIER = 3;

function getReadingTimeMs({ message, details = [], action }: Toast): number {
  const characterCount = [message, ...details].join('').length;
  const readingTimeMs = BASE_TIMEOUT_MS + characterCount * TIMEOUT_PER_CHARACTER_MS;
  return action?.type === 'dispatch'
    ? Math.max(MIN_DISPATCH_TIMEOUT_MS, readingTimeMs)
    : readingTimeMs;
}

/** Returns null if `toast` must stay until it is dismissed. */
async function getTimeoutMs(toast: Toast): Promise<number | null> {
  const readingTimeMs = getReadingTimeMs(toast);
  // Only Android has a "Time to take action" setting.
  const timeoutMs =
    Platform.OS === 'android'
      ? await AccessibilityInfo.getRecommendedTimeoutMillis(readingTimeMs)
      : readingTimeMs;
  // react-native-web always reports a screen reader.
  const canDetectScreenReader = Platform.OS === 'android' || Platform.OS === 'ios';
  if (canDetectScreenReader && (await AccessibilityInfo.isScreenReaderEnabled())) {
    return toast.action ? null : timeoutMs * SCREEN_READER_MULTIPLIER;
  }
  return timeoutMs;
}

/** Dismisses `toast` after a timeout that follows its length and the accessibility settings. */
export function useToastTimeout(toast: Toast): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    getTimeoutMs(toast).then(timeoutMs => {
      if (!isCancelled && timeoutMs !== null) {
        timer = setTimeout(() => dispatch(toastDismissed()), timeoutMs);
      }
    });
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [toast, dispatch]);
}
