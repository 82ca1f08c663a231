import { Screen } from '../../components/common/Screen';
import { PanicButton } from '../../components/PanicButton';
import { useTheme } from '../../contexts/ThemeContext';
import { AllDoneCard } from './sections/AllDoneCard';
import { Greeting } from './sections/Greeting';
import { LevelCard } from './sections/LevelCard';
import { QuestList } from './sections/QuestList';

export function TodayScreen() {
  const { gradients } = useTheme();
  return (
    <Screen gradient={gradients.today} floatingButton={<PanicButton />}>
      <Greeting />
      <LevelCard />
      <AllDoneCard />
      <QuestList />
    </Screen>
  );
}
