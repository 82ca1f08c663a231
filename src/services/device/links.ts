import type { Linking } from 'react-native';
import type { Links } from '../links';

export function createLinks(linking: typeof Linking): Links {
  return {
    getInitialUrl: async () => (await linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSystemSettings: () => linking.openSettings(),
  };
}
