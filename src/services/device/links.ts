import type { Linking } from 'react-native';
import type { Links } from '../links';

interface DeviceLinks extends Links {
  /** Starts a new launch, whose URL the next `consumeLaunchUrl` reads. */
  resetLaunchUrl(): void;
}

export function createLinks(linking: typeof Linking): DeviceLinks {
  let isLaunchUrlConsumed = false;

  return {
    async consumeLaunchUrl() {
      if (isLaunchUrlConsumed) {
        return null;
      }
      isLaunchUrlConsumed = true;
      return (await linking.getInitialURL()) ?? null;
    },
    resetLaunchUrl() {
      isLaunchUrlConsumed = false;
    },
    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSystemSettings: () => linking.openSettings(),
  };
}
