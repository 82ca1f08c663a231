import { test as baseTest } from '@playwright/test';
import { test } from '../fixtures';

/** Runs in the page. Resolves once the fonts are loaded and no text has moved or faded for 50 ms. */
async function waitForStableText() {
  function getTextPositions() {
    const positions = [...document.querySelectorAll('[role=heading], [role=button]')].map(
      element => element.getBoundingClientRect().top,
    );
    const modalOpacities = [...document.querySelectorAll('[role=dialog] [style*=opacity]')].map(
      element => element.style.opacity,
    );
    return JSON.stringify([positions, modalOpacities]);
  }

  await document.fonts.ready;
  await Promise.allSettled(document.getAnimations().map(animation => animation.finished));
  let previousPositions;
  while (previousPositions !== getTextPositions()) {
    previousPositions = getTextPositions();
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 50));
  }
}

/** Returns the test function for `walk`. The default one fails on a console error. */
export function getTestFunction(walk) {
  return walk.expectsConsoleErrors ? baseTest : test;
}

/** Visits each state of `walk`. Returns what `findProblems` reports, prefixed with the state's name. */
export async function collectProblems(page, walk, findProblems) {
  const problems = [];
  await walk.open(page);
  for (const state of walk.states) {
    for (const runAction of state.actions) {
      await runAction(page);
    }
    await page.getByText(state.expectedText).filter({ visible: true }).first().waitFor();
    await page.evaluate(waitForStableText);
    const stateProblems = await findProblems(state);
    problems.push(...stateProblems.map(problem => `${state.name}: ${problem}`));
  }
  return problems;
}
