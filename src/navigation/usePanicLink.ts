import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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
    links.getInitialUrl().then(
      url => setInitialState(url === PANIC_URL ? PANIC_STATE : HOME_STATE),
      () => setInitialState(HOME_STATE),
    );
    return links.subscribe(url => {
      if (url === PANIC_URL) {
        navigation.navigate('Panic', undefined, { pop: true });
      }
    });
  }, [links, navigation]);

  return initialState;
}
