import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Returns a screen whose module is imported on first use. Unlike `React.lazy` it does not suspend,
 * because React keeps a Suspense fallback on screen for at least 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let importedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props) {
    const { showBoundary } = useErrorBoundary();
    const [Screen, setScreen] = useState(() => importedScreen);

    useEffect(() => {
      importScreen().then(screen => {
        importedScreen = screen;
        setScreen(() => screen);
      }, showBoundary);
    }, [showBoundary]);

    return Screen ? <Screen {...props} /> : null;
  };
}
