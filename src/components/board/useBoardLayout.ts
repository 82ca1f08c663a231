import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { computeBoardLayout } from '../../rules/boardLayout';
import type { BoardDefinition } from './types';

/** Lays out the lanes for the width that `onLayout` reports, and until then for the window. */
export function useBoardLayout(board: BoardDefinition) {
  const { lanes, preferredArrangement } = board;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const layout = useMemo(
    () => computeBoardLayout({ preferredArrangement, laneCount: lanes.length, width, fontScale }),
    [preferredArrangement, lanes, width, fontScale],
  );
  const laneRows = Array.from({ length: layout.rowCount }, (_, rowIndex) =>
    lanes.slice(rowIndex * layout.columnCount, (rowIndex + 1) * layout.columnCount),
  );

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { layout, laneRows, onLayout };
}
