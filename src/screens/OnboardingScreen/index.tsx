import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch } from '../../hooks/store';
import { completeOnboarding } from '../../store/profile/thunks';
import { DEFAULT_SETTINGS } from '../../types/profile';
import { useOnboardingStep } from './hooks/useOnboardingStep';
import { INTRO_PAGES, IntroCard } from './sections/IntroCard';
import { PreferencesForm } from './sections/PreferencesForm';
import { StepHeader } from './sections/StepHeader';

const STEP_COUNT = INTRO_PAGES.length + 1;

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { gradients } = useTheme();
  const [stepIndex, setStepIndex] = useOnboardingStep();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const introPage = INTRO_PAGES[stepIndex];

  function advanceStep() {
    if (introPage) {
      setStepIndex(stepIndex + 1);
    } else {
      dispatch(completeOnboarding(settings));
    }
  }

  return (
    <Screen
      gradient={gradients.wash}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEP_COUNT}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      footer={
        <Button
          testID="onboarding-next"
          label={introPage ? 'Continue' : 'See today’s quests'}
          onPress={advanceStep}
        />
      }
    >
      {introPage ? (
        <IntroCard key={stepIndex} page={introPage} />
      ) : (
        <PreferencesForm
          settings={settings}
          onChange={changes => setSettings(current => ({ ...current, ...changes }))}
        />
      )}
    </Screen>
  );
}
