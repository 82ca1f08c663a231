import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width that `onLayout` last reported, and `initialWidth` until then. */
export function useMeasuredWidth(initialWidth: number) {
  const [width, setWidth] = useState(initialWidth);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return { width, onLayout };
}
