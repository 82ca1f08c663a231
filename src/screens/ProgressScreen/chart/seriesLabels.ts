import { CATEGORY_LABELS } from '../../../content/categories';
import { formatDayLabel } from '../../../rules/dayLabels';
import { formatInteger } from '../../../rules/formatting';
import { XP_SERIES, type XpBar, type XpSeries, type XpTotals } from '../../../rules/xpChart';
import type { IconName } from '../../../types/content';
import type { LocalDate } from '../../../types/fields';

export const SERIES_LABELS: Record<XpSeries, { label: string; icon: IconName }> = {
  ...CATEGORY_LABELS,
  neutral: { label: 'Techniques', icon: 'spa-outline' },
};

/** Formats totals for a screen reader: "25 XP, Physical 20, Techniques 5". */
export function describeXpTotals({ totalXp, xpBySeries }: XpTotals): string {
  const parts = XP_SERIES.filter(series => xpBySeries[series] > 0).map(
    series => `${SERIES_LABELS[series].label} ${formatInteger(xpBySeries[series])}`,
  );
  return [`${formatInteger(totalXp)} XP`, ...parts].join(', ');
}

export function describeBar(bar: XpBar, today: LocalDate): string {
  return `${formatDayLabel(bar.date, today)}: ${describeXpTotals(bar)}`;
}
