import { XP_SERIES, type XpBar, type XpSeries } from '../../../rules/xpChart';

const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.66;
export const SEGMENT_GAP = 1.5;

interface PlotLayout {
  width: number;
  height: number;
  heightPerXp: number;
}

function createSegmentPath(left: number, top: number, width: number, height: number): string {
  const radius = Math.min(width / 4.5, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const createCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${left + radius} ${top}`,
    `h${innerWidth}${createCorner(1, 1)}`,
    `v${innerHeight}${createCorner(-1, 1)}`,
    `h${-innerWidth}${createCorner(-1, -1)}`,
    `v${-innerHeight}${createCorner(1, -1)}z`,
  ].join('');
}

/** Returns all segments of `series` as one path, so that 30 bars need five native nodes, not 150. */
export function createSeriesPath(bars: XpBar[], series: XpSeries, plot: PlotLayout): string {
  const columnWidth = plot.width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const stackedSeries = XP_SERIES.slice(0, XP_SERIES.indexOf(series) + 1);

  return bars
    .map(({ xpBySeries }, index) => {
      const height = xpBySeries[series] * plot.heightPerXp;
      if (height === 0) {
        return '';
      }
      const stackedXp = stackedSeries.reduce((sum, name) => sum + xpBySeries[name], 0);
      const left = (index + 0.5) * columnWidth - barWidth / 2;
      const top = plot.height - stackedXp * plot.heightPerXp;
      return createSegmentPath(left, top, barWidth, Math.max(1, height - SEGMENT_GAP));
    })
    .join('');
}
