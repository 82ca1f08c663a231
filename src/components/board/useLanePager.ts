import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import type { LaneDefinition, RevealRequest } from './types';

/** Tracks and controls the horizontal scroll position of a board. */
export function useLanePager(
  lanes: LaneDefinition[],
  pageOffsets: number[],
  revealRequest: RevealRequest | null,
) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  const animated = !useReducedMotion();

  /** Does nothing if there is no page at `index`. */
  const scrollToPage = useCallback(
    (index: number) => {
      const x = pageOffsets[index];
      if (x !== undefined) {
        scrollViewRef.current?.scrollTo({ x, animated });
      }
    },
    [pageOffsets, animated],
  );

  useEffect(() => {
    if (revealRequest) {
      scrollToPage(lanes.findIndex(lane => lane.id === revealRequest.laneId));
    }
  }, [revealRequest, lanes, scrollToPage]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { x } = nativeEvent.contentOffset;
    const distances = pageOffsets.map(offset => Math.abs(offset - x));
    scrollOffset.set(x);
    setPageIndex(Math.max(0, distances.indexOf(Math.min(...distances))));
  }

  return { scrollViewRef, scrollOffset, pageIndex, scrollToPage, onScroll };
}
