import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { useIsTextLarge } from '../../components/common/useIsTextLarge';
import { LiveGuide } from '../../components/guide/LiveGuide';
import { getGuide } from '../../content/guides';
import { getTechnique } from '../../content/techniques';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useOwnedGuide } from '../../hooks/useOwnedGuide';
import { getInitialAudioStatus } from '../../rules/captions';
import type { ScreenProps } from '../../types/navigation';
import { useExitOnFinish } from './hooks/useExitOnFinish';
import { Controls } from './sections/Controls';
import { Introduction } from './sections/Introduction';
import { ModeNote } from './sections/ModeNote';
import { PlayerHeader } from './sections/PlayerHeader';
import { TimeBar } from './sections/TimeBar';
import { ToolLink } from './sections/ToolLink';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>) {
  const { gradients } = useTheme();
  const { audioSources } = useServices();
  const technique = getTechnique(route.params.techniqueId);
  const [selectedMinutes, setSelectedMinutes] = useState<number>();
  const minutes = selectedMinutes ?? technique.minutes;
  const guide = getGuide(technique.id, minutes);
  const { playback, startPlayback } = useOwnedGuide(technique.id, minutes);
  const audioStatus = playback?.audioStatus ?? getInitialAudioStatus(guide, audioSources);
  const isTextLarge = useIsTextLarge();
  // A large caption needs the note's height, unless the note reports a failure.
  const showsModeNote = !playback || !isTextLarge || audioStatus === 'failed';
  useExitOnFinish(playback?.status === 'finished', technique.nextTool);

  function startTechnique() {
    startPlayback();
    if (technique.tool === 'diary') {
      navigation.navigate('DiaryEntry');
    }
  }

  return (
    <Screen
      gradient={gradients.wash}
      showsBanners={false}
      header={<PlayerHeader technique={technique} minutes={minutes} audioStatus={audioStatus} />}
      footer={
        <>
          {playback && <TimeBar guide={guide} />}
          <Controls guide={guide} playback={playback} onStart={startTechnique} />
          {showsModeNote && <ModeNote audioStatus={audioStatus} />}
        </>
      }
    >
      {playback ? (
        <>
          <LiveGuide playback={playback} />
          <ToolLink technique={technique} />
        </>
      ) : (
        <Introduction guide={guide} minutes={minutes} onChangeMinutes={setSelectedMinutes} />
      )}
    </Screen>
  );
}
