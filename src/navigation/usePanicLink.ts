import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { PANIC_URL } from '../services/links';
import type { RootStackParamList } from '../types/navigation';

const HOME_STATE: InitialState = { routes: [{ name: 'Home' }] };
const PANIC_STATE: InitialState = { routes: [{ name: 'Home' }, { name: 'Panic' }] };

/**
 * Opens Panic help for the launcher shortcut's URL and ignores every other URL. Returns the
 * initial navigation state, or null until the launch URL is known.
 */
export function usePanicLink(navigation: NavigationContainerRef<RootStackParamList>) {
  const { links } = useServices();
  const [initialState, setInitialState] = useState<InitialState | null>(null);

  useEffect(() => {
    function openUrl(url: string | null) {
      if (url !== PANIC_URL) {
        return;
      }
      if (navigation.isReady()) {
        // A keyboard left open on the screen below would cover the circle.
        Keyboard.dismiss();
        navigation.navigate('Panic', undefined, { pop: true });
      } else {
        setInitialState(PANIC_STATE);
      }
    }

    async function openLaunchUrl() {
      openUrl(await links.consumeLaunchUrl().catch(() => null));
      setInitialState(state => state ?? HOME_STATE);
    }

    openLaunchUrl();
    return links.subscribe(openUrl);
  }, [links, navigation]);

  return initialState;
}
