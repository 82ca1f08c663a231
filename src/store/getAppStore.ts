import type { Services } from '../services';
import { createAppStore } from './createAppStore';
import { launchApp } from './lifecycle';

const stores = new WeakMap<Services, ReturnType<typeof createAppStore>>();

/**
 * Returns the one store of `services`, which starts loading on creation. Android remounts the
 * root component when it recreates the activity, and a second store would overwrite the first
 * one's writes.
 */
export function getAppStore(services: Services) {
  let store = stores.get(services);
  if (!store) {
    store = createAppStore(services);
    stores.set(services, store);
    store.dispatch(launchApp());
  }
  return store;
}
