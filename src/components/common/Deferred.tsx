import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a background render. For content that starts below the visible area. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
