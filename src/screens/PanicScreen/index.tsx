import { useEffect, useLayoutEffect } from 'react';
import { Screen } from '../../components/common/Screen';
import { useIsTextLarge } from '../../components/common/useIsTextLarge';
import { AUDIO_FAILURE_MESSAGE } from '../../components/guide/constants';
import { GuideTitle } from '../../components/guide/GuideTitle';
import { LiveGuide } from '../../components/guide/LiveGuide';
import { getTechnique } from '../../content/techniques';
import { useTheme } from '../../contexts/ThemeContext';
import { useOwnedGuide } from '../../hooks/useOwnedGuide';
import type { ScreenProps } from '../../types/navigation';
import { PanicFooter } from './sections/PanicFooter';

const INVITATION = 'Follow the circle for as long as you need.';

export function PanicScreen({ navigation }: ScreenProps<'Panic'>) {
  const { gradients } = useTheme();
  const { id, minutes } = getTechnique('panic-breathing');
  const { playback, startPlayback } = useOwnedGuide(id, minutes, { isPanicHelp: true });
  // With large text, the circle and its caption need the room.
  const invitation = useIsTextLarge() ? null : INVITATION;
  const subtitle = playback?.audioStatus === 'failed' ? AUDIO_FAILURE_MESSAGE : invitation;

  // A layout effect, so that the first frame already shows the circle.
  useLayoutEffect(startPlayback, [startPlayback]);

  // The guide loops, so it finishes only through Stop on the lock screen.
  useEffect(() => {
    if (playback?.status === 'finished') {
      navigation.goBack();
    }
  }, [playback?.status, navigation]);

  return (
    <Screen
      gradient={gradients.wash}
      showsBanners={false}
      header={<GuideTitle title="Panic help" subtitle={subtitle} />}
      footer={
        <PanicFooter
          onEnd={() => navigation.goBack()}
          onOpenGrounding={() => navigation.replace('Player', { techniqueId: 'grounding' })}
        />
      }
    >
      {playback && <LiveGuide playback={playback} />}
    </Screen>
  );
}
