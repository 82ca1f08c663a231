import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getMsUntilMidnight } from '../rules/dates';
import { activateApp } from '../store/lifecycle';
import { refreshDay } from '../store/quests/thunks';
import { useAppDispatch } from './store';

/** Upper bound between day checks, so that a clock change while the app is open is noticed. */
const MAX_DAY_CHECK_INTERVAL_MS = 60_000;

/** Turns the day on each return to the foreground and at midnight. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        dispatch(activateApp());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleDayCheck() {
      const delayMs = Math.min(getMsUntilMidnight(new Date()), MAX_DAY_CHECK_INTERVAL_MS);
      timer = setTimeout(() => {
        dispatch(refreshDay());
        scheduleDayCheck();
      }, delayMs);
    }
    scheduleDayCheck();
    return () => clearTimeout(timer);
  }, [dispatch]);
}
