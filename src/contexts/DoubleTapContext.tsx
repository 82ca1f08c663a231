import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createObservableValue } from '../services/observableValue';

// The second tap of a double tap would hit whatever the first one put under the finger, such as
// Delete in a sheet, or Mark done in place of Undo.

const TIMEOUT_MS = 400;
/** On each axis, the second tap is at most this far from the first. */
const MAX_DISTANCE = 24;

function createDoubleTapFilter() {
  const recentTap = createObservableValue<{ x: number; y: number } | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns false for the second tap of a double tap. Otherwise it records the tap. */
  function acceptTap(event?: GestureResponderEvent): boolean {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a screen reader or a keyboard has no position.
    if (!x || !y) {
      return true;
    }
    const previous = recentTap.get();
    if (previous && Math.max(Math.abs(x - previous.x), Math.abs(y - previous.y)) < MAX_DISTANCE) {
      return false;
    }
    recentTap.set({ x, y });
    clearTimeout(timer);
    timer = setTimeout(() => recentTap.set(null), TIMEOUT_MS);
    return true;
  }

  return { recentTap, acceptTap };
}

type DoubleTapFilter = ReturnType<typeof createDoubleTapFilter>;

const DoubleTapContext = createContext<DoubleTapFilter | null>(null);

export function useDoubleTapFilter(): DoubleTapFilter {
  const filter = useContext(DoubleTapContext);
  if (!filter) {
    throw new Error('useDoubleTapFilter: no DoubleTapProvider is mounted above this component');
  }
  return filter;
}

/**
 * Covers the position of the recent tap, because fields, switches and sliders do not call
 * `acceptTap`. A modal has its own window, so it needs its own blocker.
 */
export function DoubleTapBlocker() {
  const { recentTap } = useDoubleTapFilter();
  const tap = useSyncExternalStore(recentTap.subscribe, recentTap.get);
  return (
    tap && (
      <View
        testID="double-tap-blocker"
        collapsable={false}
        style={[styles.blocker, { left: tap.x - MAX_DISTANCE, top: tap.y - MAX_DISTANCE }]}
      />
    )
  );
}

export function DoubleTapProvider({ children }: PropsWithChildren) {
  const [filter] = useState(createDoubleTapFilter);
  return (
    <DoubleTapContext value={filter}>
      {children}
      <DoubleTapBlocker />
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', width: 2 * MAX_DISTANCE, height: 2 * MAX_DISTANCE },
});
