import { useDeferredValue } from 'react';
import { Screen } from '../../components/common/Screen';
import { AchievementsCard } from './sections/AchievementsCard';
import { CalendarCard } from './sections/CalendarCard';
import { HistoryCard } from './sections/HistoryCard';
import { ProgressHeader } from './sections/ProgressHeader';
import { SummaryCard } from './sections/SummaryCard';
import { TreeCard } from './sections/TreeCard';
import { XpChartCard } from './sections/XpChartCard';

/** These cards start off screen, so they mount after the first paint. */
function DeferredCards() {
  const isMounted = useDeferredValue(true, false);
  return (
    isMounted && (
      <>
        <TreeCard />
        <CalendarCard />
        <HistoryCard />
      </>
    )
  );
}

export function ProgressScreen() {
  return (
    <Screen header={<ProgressHeader />} hasHeaderBand>
      <SummaryCard />
      <XpChartCard />
      <AchievementsCard />
      <DeferredCards />
    </Screen>
  );
}
