import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useIsTextLarge } from '../../components/common/useIsTextLarge';
import { GuideBar } from '../../components/GuideBar';
import { useTheme } from '../../contexts/ThemeContext';
import { AlertBanner } from './sections/AlertBanner';
import { CycleCard } from './sections/CycleCard';
import { PhaseSelector } from './sections/PhaseSelector';
import { TimerControls } from './sections/TimerControls';
import { TimerDial } from './sections/TimerDial';

export function PomodoroScreen() {
  const { gradients } = useTheme();
  // With large text the selector stacks, and above the dial it would push Start out of view.
  const isTextLarge = useIsTextLarge();
  return (
    <Screen
      gradient={gradients.wash}
      header={
        <>
          <ScreenHeader title="Pomodoro" />
          <GuideBar techniqueId="pomodoro" />
        </>
      }
    >
      {!isTextLarge && <PhaseSelector />}
      <TimerDial />
      <TimerControls />
      {isTextLarge && <PhaseSelector />}
      <AlertBanner />
      <CycleCard />
    </Screen>
  );
}
