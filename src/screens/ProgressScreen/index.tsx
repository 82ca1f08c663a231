import { Deferred } from '../../components/common/Deferred';
import { Screen } from '../../components/common/Screen';
import { AchievementsCard } from './sections/AchievementsCard';
import { CalendarCard } from './sections/CalendarCard';
import { HistoryCard } from './sections/HistoryCard';
import { ProgressHeader } from './sections/ProgressHeader';
import { SummaryCard } from './sections/SummaryCard';
import { TreeCard } from './sections/TreeCard';
import { XpChartCard } from './sections/XpChartCard';

export function ProgressScreen() {
  return (
    <Screen header={<ProgressHeader />} hasHeaderBand>
      <SummaryCard />
      <XpChartCard />
      <AchievementsCard />
      <Deferred>
        <TreeCard />
        <CalendarCard />
        <HistoryCard />
      </Deferred>
    </Screen>
  );
}
