import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Tag } from '../../../components/common/Tag';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';
import { MAX_NOTE_LENGTH } from '../../../rules/input';
import { toastShown } from '../../../store/feedback/slice';
import { selectQuestSetDate } from '../../../store/profile/selectors';
import { completeQuest, undoQuest } from '../../../store/quests/thunks';
import { radii } from '../../../theme/spacing';
import type { DailyQuest } from '../../../types/progress';

const REFUSAL_MESSAGES = {
  noteTooLong: `Shorten your note to ${MAX_NOTE_LENGTH} characters first.`,
  expired: 'This quest’s day has ended. New quests are waiting on Today.',
};

interface QuestActionsProps {
  quest: DailyQuest;
  techniqueId: string | null;
  note: string;
}

export function QuestActions({ quest, techniqueId, note }: QuestActionsProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openTechnique } = useTechniqueNavigation();
  const isInCurrentSet = useAppSelector(selectQuestSetDate) === quest.date;
  const [isUndoRequested, setIsUndoRequested] = useState(false);
  useAnnouncement(isUndoRequested && quest.status === 'pending' ? 'Marked as not done' : null);

  function markQuestDone() {
    const status = dispatch(completeQuest(quest.id, note));
    if (status === 'completed') {
      navigation.goBack();
    } else if (status !== 'notPending') {
      dispatch(toastShown({ tone: 'error', message: REFUSAL_MESSAGES[status] }));
    }
  }

  function undoCompletion() {
    dispatch(undoQuest(quest.id));
    setIsUndoRequested(true);
  }

  if (quest.status === 'done') {
    return (
      <View style={styles.row}>
        {isInCurrentSet && (
          <Button
            testID="undo"
            variant="cancel"
            icon="undo"
            label="Undo"
            onPress={undoCompletion}
            style={styles.button}
          />
        )}
        <Tag
          tone="success"
          icon="check-circle"
          label={`Done · +${quest.xpAwarded} XP`}
          style={styles.doneLabel}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {techniqueId !== null && (
        <Button
          testID="quest-start"
          variant="tinted"
          icon="play"
          label="Start"
          onPress={() => openTechnique(techniqueId)}
          style={styles.button}
        />
      )}
      <Button
        testID="mark-done"
        icon="check"
        label="Mark done"
        onPress={markQuestDone}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
  doneLabel: { flexGrow: 4, minHeight: 50, justifyContent: 'center', borderRadius: radii.button },
});
