import { useState } from 'react';
import { useAppSelector } from '../../../hooks/store';
import { selectXpChart } from '../../../store/activity/selectors';
import { ChartLegend } from '../chart/ChartLegend';
import { PeriodPills } from '../chart/PeriodPills';
import { StackedBarChart } from '../chart/StackedBarChart';
import { SectionCard } from './SectionCard';

export function XpChartCard() {
  const [dayCount, setDayCount] = useState(7);
  const { bars, ...totals } = useAppSelector(state => selectXpChart(state, dayCount));
  return (
    <SectionCard
      title="XP by category"
      control={<PeriodPills value={dayCount} onChange={setDayCount} />}
    >
      <StackedBarChart bars={bars} />
      <ChartLegend totals={totals} dayCount={dayCount} />
    </SectionCard>
  );
}
