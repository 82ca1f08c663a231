import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceServices, registerBackgroundTasks } from './src/services/device';

function Root() {
  return <App services={deviceServices} />;
}

// Android also runs this file without UI for background tasks, so it only registers handlers.
AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTasks();
