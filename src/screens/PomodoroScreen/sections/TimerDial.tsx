import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { describeDuration } from '../../../components/describeDuration';
import { useAppSelector } from '../../../hooks/store';
import { toTimeOfDay } from '../../../rules/dates';
import { formatDuration } from '../../../rules/formatting';
import {
  selectAlertStatus,
  selectBlockDurationMs,
  selectTimer,
} from '../../../store/pomodoro/selectors';
import type { AlertStatus } from '../../../store/pomodoro/slice';
import type { IconName } from '../../../types/content';
import type { PomodoroTimer } from '../../../types/pomodoro';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { PHASE_LABELS } from '../phaseLabels';
import { TimerRing } from './TimerRing';

/** The captions must stay inside the ring. */
const MAX_CAPTION_SCALE = 1.3;

const ALERT_ICONS: Record<AlertStatus, IconName> = {
  exact: 'bell-outline',
  inexact: 'bell-alert-outline',
  denied: 'bell-off-outline',
  failed: 'bell-off-outline',
};

function describeStatus(timer: PomodoroTimer): string {
  if (timer.status === 'running') {
    return `Ends ${toTimeOfDay(new Date(timer.endsAtMs))}`;
  }
  return timer.status === 'paused' ? 'Paused' : 'Ready';
}

export function TimerDial() {
  const timer = useAppSelector(selectTimer);
  const durationMs = useAppSelector(selectBlockDurationMs);
  const alertStatus = useAppSelector(selectAlertStatus);
  const remainingSeconds = useRemainingSeconds(timer, durationMs);
  const tone = timer.phase === 'work' ? 'accent' : 'success';
  const phaseLabel = PHASE_LABELS[timer.phase];
  const statusText = describeStatus(timer);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${phaseLabel}, ${describeDuration(remainingSeconds)} left. ${statusText}`}
      style={styles.dial}
    >
      <TimerRing progress={1 - (remainingSeconds * 1000) / durationMs} tone={tone} />
      <AppText variant="label" weight="bold" tone={tone} maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {phaseLabel}
      </AppText>
      <AppText testID="pomodoro-time" weight="bold" maxFontSizeMultiplier={1} style={styles.time}>
        {formatDuration(remainingSeconds).padStart(5, '0')}
      </AppText>
      <View style={styles.status}>
        {alertStatus && <Icon name={ALERT_ICONS[alertStatus]} size={15} />}
        <AppText variant="small" color="secondaryText" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: '78%',
    maxWidth: 340,
    maxHeight: 340,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: '3%',
  },
  time: { fontSize: 50, lineHeight: 60, letterSpacing: -1, fontVariant: ['tabular-nums'] },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
