import { RING_SIZE } from '../../../components/articles/TopicRing';
import { SCREEN_PADDING } from '../../../theme/spacing';

/** The side of the map on which a row has its ring. */
export type Side = 'left' | 'right';

/** The space below a node in which the trail crosses to the other side. */
export const CROSSING_HEIGHT = 30;

/** The height of a row whose labels do not wrap. */
export const MIN_ROW_HEIGHT = RING_SIZE + CROSSING_HEIGHT;

/** The width that a ring and its longest label need at the default text size. */
const NODE_WIDTH = 270;

/** Returns the margin at each side of the map: a fifth of the width that a node leaves free. */
export function getSideMargin(mapWidth: number): number {
  return Math.max(SCREEN_PADDING, Math.round((mapWidth - NODE_WIDTH) / 5));
}

/**
 * Returns the path from the centre of a ring (y = 0) to the centre of the next (y = `rowHeight`).
 * In a row taller than the minimum it first runs straight down, past the labels.
 */
export function createTrailPath(side: Side, mapWidth: number, rowHeight: number): string {
  const ringOffset = getSideMargin(mapWidth) + RING_SIZE / 2;
  const startX = side === 'left' ? ringOffset : mapWidth - ringOffset;
  const spanX = mapWidth - 2 * startX;
  const curveTop = rowHeight - MIN_ROW_HEIGHT;
  const formatPoint = (spanFraction: number, y: number) =>
    `${Math.round(startX + spanX * spanFraction)} ${curveTop + y}`;

  return [
    `M${startX} 0V${curveTop}`,
    `C${formatPoint(0, 49)} ${formatPoint(0.1, 63)} ${formatPoint(0.32, 60)}`,
    `S${formatPoint(0.48, 54)} ${formatPoint(0.68, 53)}`,
    `S${formatPoint(1, 65)} ${formatPoint(1, MIN_ROW_HEIGHT)}`,
  ].join('');
}
