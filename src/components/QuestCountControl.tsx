import type { Settings } from '../types/profile';
import { SegmentedControl, type Segment } from './common/SegmentedControl';

type QuestCount = Settings['dailyQuestCount'];

const SEGMENTS: Segment<QuestCount>[] = [
  { value: 3, label: '3 quests' },
  { value: 4, label: '4 quests' },
];

interface QuestCountControlProps {
  value: QuestCount;
  onChange(value: QuestCount): void;
}

export function QuestCountControl(props: QuestCountControlProps) {
  return <SegmentedControl accessibilityLabel="Quests a day" segments={SEGMENTS} {...props} />;
}
