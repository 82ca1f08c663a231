import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSampleRecords } from '../../../dev/sampleHistory';
import { PANIC_URL } from '../../../src/services/links';
import { serializeRecords } from '../../support/records';
import { launchBundle } from './launchBundle';
import { SCREEN_PATHS } from './screenPaths';

const ONBOARDING_PRESSES = Array(4).fill('onboarding-next');
const TAB_TRANSITION_MS = 300;

function createWeekOfRecords() {
  return new Map(serializeRecords(createSampleRecords('week')));
}

function countQuestCards(host) {
  return host.listNodes().filter(node => node.props.testID === 'quest-card').length;
}

function readTotalXp(host) {
  return JSON.parse(host.storedValues.get('fourleaf.profile')).data.totalXp;
}

/** Metro resolves and orders modules differently from Jest and Vite, so its output is run too. */
export function defineAppTests(getScript) {
  it('shows four quests after onboarding', async context => {
    const host = launchBundle(context, getScript());

    await host.press(...ONBOARDING_PRESSES);
    await host.waitForText('0 of 4');

    assert.equal(countQuestCards(host), 4);
  });

  it('starts Panic help from the launcher shortcut', async context => {
    const host = launchBundle(context, getScript(), { launchUrl: PANIC_URL });

    assert.ok(await host.waitForText('Inhale'));
  });

  it('stores the XP of a completed quest', async context => {
    const host = launchBundle(context, getScript(), { storedValues: createWeekOfRecords() });
    const previousXp = readTotalXp(host);

    await host.press('quest-card', 'mark-done');
    await host.waitForText('1 of 4');

    assert.ok(readTotalXp(host) > previousXp);
  });

  it('shows Today before it loads Reanimated', async context => {
    let cardCountAtLoad;
    const host = launchBundle(context, getScript(), {
      storedValues: createWeekOfRecords(),
      onModuleRequest(name) {
        if (name === 'ReanimatedModule') {
          cardCountAtLoad ??= countQuestCards(host);
        }
      },
    });

    await host.waitForText('0 of 4');

    assert.equal(cardCountAtLoad, 4);
  });

  it('does not freeze a hidden tab', async context => {
    const host = launchBundle(context, getScript(), { storedValues: createWeekOfRecords() });
    await host.press('tab-progress', 'tab-today');
    await sleep(TAB_TRANSITION_MS);

    await host.press('quest-card', 'mark-done');
    await host.waitForText('1 of 4');

    assert.ok(host.listNodes().some(node => node.props.accessibilityLabel === 'Day streak: 8'));
  });

  for (const { name, testIds, text } of SCREEN_PATHS) {
    it(`opens ${name}`, async context => {
      const host = launchBundle(context, getScript(), { storedValues: createWeekOfRecords() });

      await host.press(...testIds);

      assert.ok(await host.waitForText(text));
    });
  }
}
