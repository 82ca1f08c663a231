import { Callout } from '../../../components/common/Callout';
import { useAppSelector } from '../../../hooks/store';
import { selectQuestSet } from '../../../store/quests/selectors';

export function AllDoneCard() {
  const questSet = useAppSelector(selectQuestSet);
  if (questSet.length === 0 || questSet.some(({ quest }) => quest.status !== 'done')) {
    return null;
  }
  const minuteCount = questSet.reduce((sum, { template }) => sum + template.minutes, 0);
  return (
    <Callout
      icon="clover"
      tone="spiritual"
      title="All done for today"
      text={`You gave yourself ${minuteCount} minutes. Nothing more is asked of you, so enjoy the rest of your day.`}
    />
  );
}
