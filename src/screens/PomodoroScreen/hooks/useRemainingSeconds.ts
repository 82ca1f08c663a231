import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { getRemainingMs } from '../../../rules/pomodoro';
import type { PomodoroTimer } from '../../../types/pomodoro';

/** Re-renders each time the countdown reaches a whole second, while the screen is focused. */
export function useRemainingSeconds(timer: PomodoroTimer, durationMs: number): number {
  const isFocused = useIsFocused();
  const [nowMs, setNowMs] = useState(Date.now);

  // A layout effect, so that no frame shows a resumed timer against the time of its pause.
  useLayoutEffect(() => {
    if (timer.status !== 'running' || !isFocused) {
      return undefined;
    }
    const { endsAtMs } = timer;
    let timeout: ReturnType<typeof setTimeout>;
    function readClock() {
      const clockMs = Date.now();
      setNowMs(clockMs);
      timeout = setTimeout(readClock, Math.max(endsAtMs - clockMs, 0) % 1000 || 1000);
    }
    readClock();
    return () => clearTimeout(timeout);
  }, [timer, isFocused]);

  return Math.ceil((timer.status === 'idle' ? durationMs : getRemainingMs(timer, nowMs)) / 1000);
}
