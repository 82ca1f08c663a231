import { test as baseTest, expect } from '@playwright/test';
import { createProfileRecord, NOW, serializeRecords } from '../../support/records';

/** Every test fails on a console error, an uncaught error, or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`console.error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        problems.push(`Request to another origin: ${url}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Screens below the top one stay in the DOM, so lookups consider visible elements only. */
export function getVisible(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function tapTestId(page, testId, index = 0) {
  return getVisible(page, testId).nth(index).click();
}

/** Opens Today with a default Profile and `records` in storage, and the clock running from NOW. */
export async function openWithRecords(page, records = {}, query = '') {
  await page.clock.install({ time: NOW });
  await page.goto(`/${query}`);
  await getVisible(page, 'onboarding-next').waitFor();
  await page.evaluate(
    entries => Promise.all(entries.map(([key, text]) => window.fourleaf.storage.set(key, text))),
    serializeRecords({ profile: createProfileRecord(), ...records }),
  );
  await page.reload();
  await getVisible(page, 'level').waitFor();
}

export async function readStoredData(page, recordName) {
  const key = `fourleaf.${recordName}`;
  const text = await page.evaluate(storageKey => window.fourleaf.storage.get(storageKey), key);
  return JSON.parse(text)?.data;
}

export async function finishOnboarding(page) {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await tapTestId(page, 'onboarding-next');
  }
}

export async function completeQuest(page, index = 0) {
  await tapTestId(page, 'quest-card', index);
  await tapTestId(page, 'mark-done');
}
