import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DoubleTapProvider } from './src/contexts/DoubleTapContext';
import { ModalHostProvider } from './src/contexts/ModalHostContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ErrorScreen } from './src/screens/ErrorScreen';
import type { Services } from './src/services';
import { getAppStore } from './src/store/getAppStore';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <Provider store={getAppStore(services)}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <DoubleTapProvider>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <ModalHostProvider>
                  <AppNavigator />
                </ModalHostProvider>
              </ErrorBoundary>
            </DoubleTapProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
