import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app';

test('a render error shows a screen whose retry restores the app', async () => {
  let isFailing = true;
  function FailingGradient({ end }) {
    const isScreenBackground = end.x === 0;
    if (isFailing && isScreenBackground) {
      throw new Error('Injected render failure');
    }
    return null;
  }
  console.error.mockImplementation(() => {});
  await renderApp({
    configureServices: services => Object.assign(services, { Gradient: FailingGradient }),
  });
  console.error.mockClear();

  isFailing = false;
  await pressButton('Try again');

  expect(screen.getAllByTestId('quest-card')).toHaveLength(4);
});
