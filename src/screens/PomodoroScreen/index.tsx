import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideBar } from '../../components/GuideBar';
import { useTheme } from '../../contexts/ThemeContext';
import { AlertBanner } from './sections/AlertBanner';
import { CycleCard } from './sections/CycleCard';
import { PhaseSelector } from './sections/PhaseSelector';
import { TimerControls } from './sections/TimerControls';
import { TimerDial } from './sections/TimerDial';

export function PomodoroScreen() {
  const { gradients } = useTheme();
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
      <PhaseSelector />
      <TimerDial />
      <TimerControls />
      <AlertBanner />
      <CycleCard />
    </Screen>
  );
}
