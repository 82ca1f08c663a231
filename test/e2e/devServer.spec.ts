import { completeQuest, expect, finishOnboarding, getVisible, test } from './support/fixtures';

const devServerTest = test.extend({
  baseURL: async ({}, runTest) => {
    const { createServer } = await import('vite');
    const server = await createServer({ configFile: 'dev/vite.config.mts', logLevel: 'warn' });
    await server.listen();
    await runTest(new URL(server.resolvedUrls.local[0]).origin);
    await server.close();
  },
});

devServerTest('the dev server takes a new user to a completed quest', async ({ page }) => {
  await page.goto('/');
  await finishOnboarding(page);
  await completeQuest(page);

  await expect(getVisible(page, 'streak')).toHaveText('1 day');
});
