import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { computeBoardLayout } from '../../rules/boardLayout';
import type { BoardDefinition } from './types';

/** Lays out the lanes for the width that `onLayout` reports, and until then for the window. */
export function useBoardLayout(board: BoardDefinition) {
  const { lanes, preferredArrangement } = board;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth(windowWidth);
  const layout = useMemo(
    () => computeBoardLayout({ preferredArrangement, laneCount: lanes.length, width, fontScale }),
    [preferredArrangement, lanes, width, fontScale],
  );
  const laneRows = Array.from({ length: layout.rowCount }, (_, rowIndex) =>
    lanes.slice(rowIndex * layout.columnCount, (rowIndex + 1) * layout.columnCount),
  );

  return { layout, laneRows, onLayout };
}
