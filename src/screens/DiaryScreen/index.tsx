import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAppSelector } from '../../hooks/store';
import { selectEntriesNewestFirst, selectNewDraftId } from '../../store/diary/selectors';
import type { ScreenProps } from '../../types/navigation';
import { DraftCard } from './sections/DraftCard';
import { EntryList } from './sections/EntryList';

export function DiaryScreen({ navigation }: ScreenProps<'Diary'>) {
  const entries = useAppSelector(selectEntriesNewestFirst);
  const hasNewDraft = useAppSelector(selectNewDraftId) !== undefined;
  const header = <ScreenHeader title="Thought diary" />;
  const draftCard = hasNewDraft && <DraftCard onPress={openNewEntry} />;
  const newEntryLabel = hasNewDraft ? 'Continue your draft' : 'Write an entry';

  function openNewEntry() {
    navigation.navigate('DiaryEntry');
  }

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        {draftCard}
        <EmptyState
          icon="notebook-edit-outline"
          title="No entries yet"
          message="When a thought won’t let go, write it down and look at it from both sides. What you write stays on this phone."
          action={{ testID: 'diary-new', label: newEntryLabel, onPress: openNewEntry }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      floatingButton={
        <IconButton
          testID="diary-new"
          variant="filled"
          size={56}
          icon="plus"
          accessibilityLabel={newEntryLabel}
          onPress={openNewEntry}
        />
      }
    >
      <EntryList entries={entries} draftCard={draftCard} />
    </Screen>
  );
}
