import AxeBuilder from '@axe-core/playwright';
import { expect } from './support/fixtures';
import { WALKS } from './support/screenStates';
import { collectProblems, getTestFunction } from './support/screenStates/walkStates';

async function findSeriousViolations(page) {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const walk of WALKS) {
  const test = getTestFunction(walk);
  for (const colorScheme of ['light', 'dark']) {
    test(`no serious axe finding in the ${colorScheme} theme: ${walk.name}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      expect(await collectProblems(page, walk, () => findSeriousViolations(page))).toEqual([]);
    });
  }
}
