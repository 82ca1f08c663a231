import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { getPhaseMinutes, parseLengths, type PhaseTexts } from '../../../rules/pomodoroLengths';
import { settingsChanged } from '../../../store/events';
import { selectTimer } from '../../../store/pomodoro/selectors';
import { selectSettings } from '../../../store/profile/selectors';
import { POMODORO_PHASES } from '../../../types/pomodoro';
import { MAX_POMODORO_MINUTES, MIN_POMODORO_MINUTES } from '../../../types/profile';
import { PHASE_LABELS } from '../phaseLabels';

const RANGE_MESSAGE = `Each can be ${MIN_POMODORO_MINUTES} to ${MAX_POMODORO_MINUTES} minutes.`;
const MID_BLOCK_MESSAGE = 'The timer you’ve started keeps its length until you reset it.';

interface LengthsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function LengthsSheet({ isVisible, onClose }: LengthsSheetProps) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { status } = useAppSelector(selectTimer);
  const [editedTexts, setEditedTexts] = useState<PhaseTexts>({});
  // Errors wait for Save, because "1" is out of range on the way to "15".
  const [showsErrors, setShowsErrors] = useState(false);
  const { changes, errors } = parseLengths(editedTexts);

  function closeSheet() {
    setEditedTexts({});
    setShowsErrors(false);
    onClose();
  }

  function saveLengths() {
    if (Object.keys(errors).length > 0) {
      setShowsErrors(true);
    } else {
      dispatch(settingsChanged(changes));
      closeSheet();
    }
  }

  return (
    <Sheet
      title="Lengths"
      message={RANGE_MESSAGE}
      isVisible={isVisible}
      onClose={closeSheet}
      primaryAction={<Button testID="pomodoro-save" label="Save" onPress={saveLengths} />}
    >
      <View style={styles.fields}>
        {POMODORO_PHASES.map(phase => (
          <TextField
            key={phase}
            testID={`pomodoro-length-${phase}`}
            label={`${PHASE_LABELS[phase]} (minutes)`}
            dense
            inputMode="numeric"
            selectTextOnFocus
            value={editedTexts[phase] ?? String(getPhaseMinutes(phase, settings))}
            onChangeText={text => setEditedTexts(texts => ({ ...texts, [phase]: text }))}
            onSubmitEditing={saveLengths}
            error={showsErrors ? errors[phase] : undefined}
          />
        ))}
        {status !== 'idle' && (
          <AppText variant="small" color="secondaryText">
            {MID_BLOCK_MESSAGE}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
});
