import { name as appName } from '../../../app.json';
import { createFakeFabric } from './fakeFabric';
import { createJsiModule, createNativeModuleRegistry } from './fakeNativeModules';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 15_000;

/**
 * Stands in for React Native's native side. A release bundle runs against `globals`, and the other
 * properties drive it. Worklets do not run.
 */
export function createHost({
  storedValues = new Map(),
  launchUrl = null,
  onModuleRequest = _name => {},
} = {}) {
  const fabric = createFakeFabric();
  const errors = [];

  /** Resolves to the last node that matches. Rejects once the app has reported an error. */
  async function waitForNode(isMatch, description) {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      fabric.dispatchLayoutEvents();
      if (errors.length > 0) {
        throw errors[0];
      }
      const node = fabric.listNodes().findLast(isMatch);
      if (node) {
        return node;
      }
    }
    throw new Error(`Timeout waiting for ${description}`);
  }

  function waitForTestId(testId) {
    return waitForNode(node => node.props.testID === testId, `testID "${testId}"`);
  }

  return {
    globals: {
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      // Also receives console.error. Returning true marks the error as handled.
      RN$handleException(error) {
        errors.push(error);
        return true;
      },
      RN$LegacyInterop_UIManager_getConstants: () => ({ BVLinearGradient: { NativeProps: {} } }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
      HermesInternal: { hasPromise: () => true },
      nativePerformanceNow: Date.now,
      nativeFabricUIManager: fabric.uiManager,
      nativeModuleProxy: createNativeModuleRegistry({ storedValues, launchUrl, onModuleRequest }),
      __nativeComponentRegistry__hasComponent: () => true,
      __reanimatedModuleProxy: createJsiModule({ getSettledUpdates: () => [] }),
      // Reads the flag that says whether the UI thread has changed a shared value.
      __workletsModuleProxy: createJsiModule({ synchronizableGetBlocking: () => false }),
    },
    storedValues,
    listNodes: fabric.listNodes,
    startApp(appRegistry) {
      appRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
    },
    waitForText: text => waitForNode(node => node.props.text?.includes(text), `text "${text}"`),
    async press(...testIds) {
      for (const testId of testIds) {
        fabric.dispatchEvent(await waitForTestId(testId), 'topClick');
      }
    },
  };
}
