const GRID_COLUMN_COUNT = 2;
const GRID_SPACING = { padding: 12, gap: 8 };
const ROW_SPACING = { padding: 16, gap: 12 };

// The minimum widths apply at a font scale of 1.
const MIN_GRID_LANE_WIDTH = 160;
const MIN_ROW_LANE_WIDTH = 220;
const MAX_PAGED_LANE_WIDTH = 420;
/** Width that a paged lane leaves free, so that its neighbours are partly visible. */
const PAGED_LANE_INSET = 68;
const EDGE_ZONE_WIDTH = 44;
/** Keeps a card that is lifted inside an edge zone from scrolling the board at once. */
const MIN_EDGE_TRAVEL = 10;

export type Arrangement = 'grid' | 'row';

export interface BoardLayout {
  arrangement: Arrangement;
  rowCount: number;
  columnCount: number;
  laneWidth: number;
  padding: number;
  gap: number;
  /** The horizontal scroll offset that shows each lane. Empty if all lanes fit on screen. */
  pageOffsets: number[];
}

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

interface LayoutOptions {
  preferredArrangement: Arrangement;
  laneCount: number;
  width: number;
  fontScale: number;
}

function divideWidth(width: number, columnCount: number, spacing: typeof ROW_SPACING): number {
  return (width - 2 * spacing.padding - (columnCount - 1) * spacing.gap) / columnCount;
}

function computeRowLayout({ laneCount, width, fontScale }: LayoutOptions): BoardLayout {
  const fittedWidth = divideWidth(width, laneCount, ROW_SPACING);
  const pagedWidth = Math.min(width - PAGED_LANE_INSET, MAX_PAGED_LANE_WIDTH);
  const isPaged = fittedWidth < Math.min(MIN_ROW_LANE_WIDTH * fontScale, pagedWidth);
  const maxOffset = (pagedWidth - fittedWidth) * laneCount;
  return {
    ...ROW_SPACING,
    arrangement: 'row',
    rowCount: 1,
    columnCount: laneCount,
    laneWidth: isPaged ? pagedWidth : fittedWidth,
    pageOffsets: isPaged
      ? Array.from({ length: laneCount }, (_, index) => (maxOffset * index) / (laneCount - 1))
      : [],
  };
}

/** A grid too narrow for its text becomes a row, and a row too narrow for its text is paged. */
export function computeBoardLayout(options: LayoutOptions): BoardLayout {
  const { preferredArrangement, laneCount, width, fontScale } = options;
  const laneWidth = divideWidth(width, GRID_COLUMN_COUNT, GRID_SPACING);
  if (preferredArrangement === 'row' || laneWidth < MIN_GRID_LANE_WIDTH * fontScale) {
    return computeRowLayout(options);
  }
  return {
    ...GRID_SPACING,
    arrangement: 'grid',
    rowCount: laneCount / GRID_COLUMN_COUNT,
    columnCount: GRID_COLUMN_COUNT,
    laneWidth,
    pageOffsets: [],
  };
}

/** Returns the index of the lane nearest to `point`, or null if `point` is outside `viewport`. */
export function findLaneIndex(
  layout: BoardLayout,
  viewport: Size,
  scrollOffset: number,
  point: Point,
): number | null {
  'worklet';
  if (point.x < 0 || point.x > viewport.width || point.y < 0 || point.y >= viewport.height) {
    return null;
  }
  const { padding, gap, laneWidth, columnCount, rowCount } = layout;
  const contentX = Math.max(0, point.x + scrollOffset - padding + gap / 2);
  const columnIndex = Math.min(Math.floor(contentX / (laneWidth + gap)), columnCount - 1);
  const rowIndex = Math.floor((point.y / viewport.height) * rowCount);
  return rowIndex * columnCount + columnIndex;
}

/** Returns -1 or 1 if a drag from `startX` to `x` moved into the left or right edge zone, else 0. */
export function getEdgeDirection(startX: number, x: number, viewportWidth: number): number {
  'worklet';
  if (x < Math.min(EDGE_ZONE_WIDTH, startX - MIN_EDGE_TRAVEL)) {
    return -1;
  }
  return x > Math.max(viewportWidth - EDGE_ZONE_WIDTH, startX + MIN_EDGE_TRAVEL) ? 1 : 0;
}
