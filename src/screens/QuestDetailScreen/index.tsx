import { Callout } from '../../components/common/Callout';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAppSelector } from '../../hooks/store';
import { selectQuestById, type QuestWithTemplate } from '../../store/quests/selectors';
import type { ScreenProps } from '../../types/navigation';
import { useQuestNote } from './hooks/useQuestNote';
import { LinkedTechnique } from './sections/LinkedTechnique';
import { NoteCard } from './sections/NoteCard';
import { PuzzleAnswer } from './sections/PuzzleAnswer';
import { QuestActions } from './sections/QuestActions';
import { StepsCard } from './sections/StepsCard';
import { TitlePanel } from './sections/TitlePanel';

function QuestDetail({ quest, template }: QuestWithTemplate) {
  const [note, setNote] = useQuestNote(quest);
  return (
    <Screen
      header={<ScreenHeader title="Quest" />}
      footer={<QuestActions quest={quest} techniqueId={template.techniqueId} note={note} />}
    >
      <TitlePanel template={template} />
      <StepsCard steps={template.steps} />
      {template.answer !== undefined && <PuzzleAnswer answer={template.answer} />}
      {template.techniqueId !== null && <LinkedTechnique techniqueId={template.techniqueId} />}
      {template.gentler !== null && (
        <Callout icon="feather" title="A gentler way, for the same XP" text={template.gentler} />
      )}
      <NoteCard quest={quest} note={note} onChangeNote={setNote} />
    </Screen>
  );
}

export function QuestDetailScreen({ route }: ScreenProps<'QuestDetail'>) {
  const entry = useAppSelector(state => selectQuestById(state, route.params.questId));
  if (entry) {
    return <QuestDetail {...entry} />;
  }
  // A set generated during a storage read failure gives way to the stored set once that is read.
  return (
    <Screen header={<ScreenHeader title="Quest" />}>
      <EmptyState
        icon="restore"
        title="Your saved quests are back"
        message="This one has made way for them. Go back to see today’s quests."
      />
    </Screen>
  );
}
