import { createContext } from 'node:vm';
import { createHost } from './createHost';

const FRAME_INTERVAL_MS = 16;

/** Timer functions whose timers are cleared when `testContext` ends. */
function createTimers(testContext) {
  const timers = [];
  let hasEnded = false;
  testContext.after(() => {
    hasEnded = true;
    timers.forEach(clearTimeout);
  });

  function trackTimer(timer) {
    timers.push(timer);
    if (hasEnded) {
      clearTimeout(timer);
    }
    return timer;
  }

  return {
    setTimeout: (...args) => trackTimer(setTimeout(...args)),
    setInterval: (...args) => trackTimer(setInterval(...args)),
    requestAnimationFrame: callback => trackTimer(setTimeout(callback, FRAME_INTERVAL_MS)),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** Runs `script`, a release bundle, in a new context and starts the app. Returns its host. */
export function launchBundle(testContext, script, hostOptions) {
  const host = createHost(hostOptions);
  const context = createContext({ ...host.globals, ...createTimers(testContext) });
  script.runInContext(context);
  host.startApp(context.RN$AppRegistry);
  return host;
}
