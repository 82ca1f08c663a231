import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextField } from '../../../components/common/TextField';
import { MAX_NOTE_LENGTH, validateLength } from '../../../rules/input';
import type { DailyQuest } from '../../../types/progress';

interface NoteCardProps {
  quest: DailyQuest;
  note: string;
  onChangeNote(note: string): void;
}

export function NoteCard({ quest, note, onChangeNote }: NoteCardProps) {
  if (quest.status === 'pending') {
    return (
      <Card>
        <TextField
          testID="quest-note"
          label="Note (optional)"
          placeholder="What did you notice?"
          multiline
          value={note}
          onChangeText={onChangeNote}
          characterLimit={MAX_NOTE_LENGTH}
          error={validateLength(note, MAX_NOTE_LENGTH)}
        />
      </Card>
    );
  }
  if (quest.note === null) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title="Your note" />
      <AppText selectable>{quest.note}</AppText>
    </Card>
  );
}
