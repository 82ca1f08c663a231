import { getVisible, tapTestId } from '../fixtures';

// Each function returns an action: an async function of the page.

export function tapId(testId, index = 0) {
  return page => tapTestId(page, testId, index);
}

export function tapRole(role, name) {
  return page => page.getByRole(role, { name, exact: true }).first().click();
}

export function waitUntilTappable(testId) {
  return page => getVisible(page, testId).click({ trial: true });
}

export function fillField(testId, text) {
  return page => getVisible(page, testId).fill(text);
}

export function goBack() {
  return tapId('back');
}

export function closeModal(buttonName) {
  return async page => {
    await tapRole('button', buttonName)(page);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };
}

function runInPage(pageFunction) {
  return page => page.evaluate(pageFunction);
}

/** Drops timeouts of 2.5 to 30 seconds, so that toasts and the level celebration stay on screen. */
export function disableAutoDismiss() {
  return runInPage(() => {
    const { setTimeout: setOriginalTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= 2500 && delayMs <= 30_000 ? 0 : setOriginalTimeout(callback, delayMs, ...args);
  });
}

export function failStorageWrites() {
  return runInPage(() => {
    window.fourleaf.storage.set = () => Promise.reject(new Error('Simulated write failure'));
  });
}

export function failTimePicker() {
  return runInPage(() => {
    window.fourleaf.TimePicker = () => {
      throw new Error('Simulated render failure');
    };
  });
}

export function reloadWithStalledStorage() {
  return async page => {
    await page.addInitScript(() =>
      Object.defineProperty(window, 'fourleaf', {
        set(services) {
          services.storage.get = () => new Promise(() => {});
        },
      }),
    );
    await page.reload();
  };
}
