import { useEffect, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getEdgeDirection } from '../../../rules/boardLayout';
import type { DragPosition } from './createDragGesture';

const PAGING_DELAY_MS = 550;

/** Scrolls one page at a time while a lifted card is held near the left or right edge. */
export function useEdgePaging(
  position: SharedValue<DragPosition | null>,
  pageIndex: number,
  scrollToPage: (pageIndex: number) => void,
): void {
  const [direction, setDirection] = useState(0);

  useAnimatedReaction(
    () => {
      const current = position.get();
      return current
        ? getEdgeDirection(current.startX, current.pointer.x, current.viewport.width)
        : 0;
    },
    (nextDirection, previousDirection) => {
      if (nextDirection !== previousDirection) {
        scheduleOnRN(setDirection, nextDirection);
      }
    },
  );

  useEffect(() => {
    if (direction === 0) {
      return undefined;
    }
    const timer = setTimeout(() => scrollToPage(pageIndex + direction), PAGING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [direction, pageIndex, scrollToPage]);
}
