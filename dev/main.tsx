import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services';
import { getAppStore } from '../src/store/getAppStore';
import { prefetchScreens } from './prefetchScreens';
import { createBrowserServices } from './services';
import { preventScrollDuringDrag } from './preventScrollDuringDrag';

preventScrollDuringDrag();

declare global {
  interface Window {
    fourleaf: Services;
  }
}

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const services = createBrowserServices(query);
  window.fourleaf = services;

  const historyName = query.get('history');
  if (historyName && (await services.storage.get('fourleaf.profile')) === null) {
    const { storeSampleHistory } = await import('./sampleHistory');
    await storeSampleHistory(services.storage, historyName);
  }

  createRoot(document.getElementById('root')!).render(<App services={services} />);

  const store = getAppStore(services);
  const unsubscribe = store.subscribe(() => {
    if (store.getState().storageStatus.isLoaded) {
      unsubscribe();
      prefetchScreens();
    }
  });
}

startPreview();
