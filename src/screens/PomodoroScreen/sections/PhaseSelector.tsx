import { useState } from 'react';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectTimer } from '../../../store/pomodoro/selectors';
import { runTimerCommand } from '../../../store/pomodoro/thunks';
import { POMODORO_PHASES, type PomodoroPhase } from '../../../types/pomodoro';
import { PHASE_LABELS } from '../phaseLabels';

const SEGMENTS = POMODORO_PHASES.map(phase => ({ value: phase, label: PHASE_LABELS[phase] }));

export function PhaseSelector() {
  const dispatch = useAppDispatch();
  const timer = useAppSelector(selectTimer);
  const [requestedPhase, setRequestedPhase] = useState<PomodoroPhase | null>(null);

  function switchPhase(phase: PomodoroPhase) {
    setRequestedPhase(null);
    dispatch(runTimerCommand({ type: 'selectPhase', phase }));
  }

  function requestPhase(phase: PomodoroPhase) {
    const isWorkStarted = timer.phase === 'work' && timer.status !== 'idle';
    if (isWorkStarted && phase !== 'work') {
      setRequestedPhase(phase);
    } else {
      switchPhase(phase);
    }
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Work or break"
        segments={SEGMENTS}
        value={timer.phase}
        onChange={requestPhase}
      />
      <ConfirmDialog
        title="End this work block?"
        message="Stopping early is always allowed. This block won’t be added to your round."
        confirmLabel="End block"
        icon="timer-off-outline"
        isVisible={requestedPhase !== null}
        onConfirm={() => requestedPhase && switchPhase(requestedPhase)}
        onClose={() => setRequestedPhase(null)}
      />
    </>
  );
}
