import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceServices, registerBackgroundTasks, resetLaunchUrl } from './src/services/device';

function Root() {
  return <App services={deviceServices} />;
}

/** Runs for each launch. Android can launch a new activity, with its own URL, in a live process. */
function prepareRoot() {
  resetLaunchUrl();
  return Root;
}

// Android also runs this file without UI for background tasks, so it only registers handlers.
AppRegistry.registerComponent(appName, prepareRoot);
registerBackgroundTasks();
