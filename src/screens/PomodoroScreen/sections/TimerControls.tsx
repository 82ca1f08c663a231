import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectTimer } from '../../../store/pomodoro/selectors';
import { runTimerCommand, startTimer } from '../../../store/pomodoro/thunks';
import { ControlButton } from './ControlButton';
import { LengthsSheet } from './LengthsSheet';

export function TimerControls() {
  const dispatch = useAppDispatch();
  const { status, completedBlockCount } = useAppSelector(selectTimer);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRunning = status === 'running';
  const canRestartCycle = status === 'idle' && completedBlockCount > 0;

  return (
    <View style={styles.row}>
      <ControlButton
        testID="pomodoro-reset"
        icon="restart"
        label={canRestartCycle ? 'Reset round' : 'Reset'}
        onPress={() =>
          dispatch(runTimerCommand({ type: canRestartCycle ? 'restartCycle' : 'reset' }))
        }
      />
      <ControlButton
        testID="pomodoro-toggle"
        isPrimary
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? 'Pause' : 'Start'}
        onPress={() => dispatch(isRunning ? runTimerCommand({ type: 'pause' }) : startTimer())}
      />
      <ControlButton
        testID="pomodoro-lengths"
        icon="tune-variant"
        label="Lengths"
        onPress={() => setIsSheetVisible(true)}
      />
      <LengthsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
