import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { pressButton, pressTestId, renderApp } from '../support/app';

const INPUT_TOP = 300;

async function openPomodoro() {
  await renderApp();
  await pressTestId('tab-techniques');
  await pressTestId('open-pomodoro');
}

/** Returns the `scrollTo` calls that opening the keyboard causes. */
async function showKeyboard() {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP),
  });
  const scrollTo = ScrollView.prototype.scrollTo.mockClear();
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollTo.mock.calls;
}

test('opening the keyboard scrolls to the label of the focused input', async () => {
  await renderApp();

  expect(await showKeyboard()).toEqual([[{ y: 228 }]]);
});

test('opening the keyboard in a sheet does not scroll the screen behind it', async () => {
  await openPomodoro();
  await pressButton('Lengths');

  expect(await showKeyboard()).toEqual([]);
});
