import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../store/feedback/slice';
import { getCelebrationTexts } from './celebrationTexts';

/** Most toasts appear as a screen or a sheet closes, and that focus change interrupts speech. */
const ANNOUNCEMENT_DELAY_MS = 600;

function createAnnouncement(toast: Toast, celebratedLevel: number | null): string {
  const sentences = [toast.message, ...(toast.details ?? [])];
  if (celebratedLevel !== null) {
    const { title, message } = getCelebrationTexts(celebratedLevel);
    sentences.unshift(title, message);
  }
  if (toast.action) {
    sentences.push(`${toast.action.label} button at the top of the screen`);
  }
  return sentences.join('. ');
}

function queueAnnouncement(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/**
 * Announces each `toast` once, even if its text equals that of the previous one.
 * `celebratedLevel` is part of the same announcement, so that neither interrupts the other.
 */
export function useToastAnnouncement(toast: Toast, celebratedLevel: number | null): void {
  const announceToast = useEffectEvent(() =>
    queueAnnouncement(createAnnouncement(toast, celebratedLevel)),
  );

  useEffect(() => {
    const timer = setTimeout(() => announceToast(), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [toast]);
}
