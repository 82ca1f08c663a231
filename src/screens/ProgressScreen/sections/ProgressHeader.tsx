import { TabHeader } from '../../../components/common/TabHeader';
import { SettingsButton } from '../../../components/SettingsButton';
import { useAppSelector } from '../../../hooks/store';
import { formatDayAndMonth } from '../../../rules/dayLabels';
import { formatCount } from '../../../rules/formatting';
import { selectFirstActiveDate } from '../../../store/quests/historySelectors';
import { selectToday } from '../../../store/profile/selectors';
import { selectDoneQuestCounts } from '../../../store/quests/historySelectors';

export function ProgressHeader() {
  const today = useAppSelector(selectToday);
  const firstDate = useAppSelector(selectFirstActiveDate);
  const { total } = useAppSelector(selectDoneQuestCounts);
  const summary = firstDate
    ? `${formatCount(total, 'quest')} done since ${formatDayAndMonth(firstDate, today)}`
    : 'It all starts with one small quest';

  return (
    <TabHeader icon="chart-box" title="Progress" summary={summary}>
      <SettingsButton />
    </TabHeader>
  );
}
