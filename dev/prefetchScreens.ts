import { lazyScreens } from '../src/navigation/lazyScreens';

/** A phone has every screen's code on disk. The preview downloads it while the page is idle. */
export async function prefetchScreens(): Promise<void> {
  for (const { loadScreen } of Object.values(lazyScreens)) {
    await new Promise(resolve => requestIdleCallback(resolve));
    if (!navigator.onLine) {
      return;
    }
    // A failed download is reported when its screen opens.
    await loadScreen().catch(() => {});
  }
  // Browser tests wait for this attribute before they go offline.
  document.body.setAttribute('data-screens-prefetched', '');
}
