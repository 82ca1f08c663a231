import { lazyScreens } from '../src/navigation/lazyScreens';

/** A phone has every screen's code on disk. The preview downloads it while the page is idle. */
export async function prefetchScreens(): Promise<void> {
  for (const { loadScreen } of Object.values(lazyScreens)) {
    await new Promise(resolve => requestIdleCallback(resolve));
    // A screen whose download fails here is requested again when it opens.
    await loadScreen().catch(() => {});
  }
}
