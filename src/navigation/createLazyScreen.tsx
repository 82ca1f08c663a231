import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Returns a screen whose module is imported on first use or by `loadScreen`. Unlike `React.lazy`
 * it does not suspend, because React keeps a Suspense fallback on screen for at least 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) {
  let importedScreen: ComponentType<Props> | undefined;

  async function loadScreen(): Promise<void> {
    importedScreen = await importScreen();
  }

  function LazyScreen(props: Props) {
    const { showBoundary } = useErrorBoundary();
    const [Screen, setScreen] = useState(() => importedScreen);

    useEffect(() => {
      loadScreen().then(() => setScreen(() => importedScreen), showBoundary);
    }, [showBoundary]);

    return Screen ? <Screen {...props} /> : null;
  }

  return Object.assign(LazyScreen, { loadScreen });
}
