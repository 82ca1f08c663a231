import { screen } from '@testing-library/react-native';
import { pressElement, pressTestId, renderApp } from '../support/app';

async function selectAppearances(...labels) {
  const { services } = await renderApp();
  await pressTestId('settings');
  for (const name of labels) {
    await pressElement(screen.getByRole('radio', { name }));
  }
  return services.nativeAppearance;
}

test('native views take the selected colour scheme', async () => {
  const { setColorScheme } = await selectAppearances('Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('selecting System removes the native override', async () => {
  const { setColorScheme } = await selectAppearances('Dark', 'System');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
