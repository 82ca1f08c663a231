import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { cancelTimers, flushPromises, launchStore } from './store';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Long enough for a lazy screen to load and for a modal to open or close. */
const SETTLE_DURATION_MS = 250;

/** Advances the fake clock by `durationMs` and renders the result. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app. Takes the options of `launchStore`. */
export async function renderApp(options = {}) {
  const app = await launchStore(options);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={app.services} />
    </SafeAreaInsetsContext>,
  );
  await advanceTime(0);
  await advanceTime(0);
  return app;
}

/** Simulates a kill and a cold start. Nothing that unmounting would write is kept. */
export async function restartApp(app, options = {}) {
  await act(flushPromises);
  const storage = createMemoryStorage(app.storage.values);
  screen.unmount();
  cancelTimers();
  return renderApp({ storage, ...options });
}

/** Presses `element`, then advances the clock by `SETTLE_DURATION_MS`. */
export async function pressElement(element, event) {
  await act(async () => fireEvent.press(element, event));
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressTestId(testId, index = 0) {
  return pressElement(screen.getAllByTestId(testId)[index]);
}

/** Unlike the other presses, this one has a position, as a finger's does. */
export function tapAtPosition(testId, position = { pageX: 100, pageY: 100 }) {
  return pressElement(screen.getByTestId(testId), { nativeEvent: position });
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function typeText(testId, text) {
  await act(async () => fireEvent.changeText(screen.getByTestId(testId), text));
}

export async function setSwitchValue(testId, value) {
  await act(async () => fireEvent(screen.getByTestId(testId), 'valueChange', value));
}
