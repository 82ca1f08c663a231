import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { PANIC_URL } from '../../src/services/links';
import { renderApp } from '../support/app';

test('a link that arrives before the navigator mounts opens Panic help', async () => {
  let resolveLaunchUrl;
  const launchUrl = new Promise(resolve => {
    resolveLaunchUrl = resolve;
  });
  const { services } = await renderApp({
    configureServices: ({ links }) => Object.assign(links, { consumeLaunchUrl: () => launchUrl }),
  });
  await act(async () => {
    services.links.emitUrl(PANIC_URL);
    resolveLaunchUrl(null);
  });

  expect(screen.getByTestId('breath-phase')).toBeOnTheScreen();
});

test('the link dismisses the keyboard', async () => {
  const { services } = await renderApp();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await act(async () => services.links.emitUrl(PANIC_URL));

  expect(dismiss).toHaveBeenCalledTimes(1);
});
