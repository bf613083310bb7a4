import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/services/device';
import { readApiBaseUrl } from './src/services/device/buildConfiguration';
import { registerNotificationHandlers } from './src/services/device/notificationTaps';

const apiBaseUrl = readApiBaseUrl();

function PhoneApp() {
  return <App apiBaseUrl={apiBaseUrl} services={deviceServices} />;
}

// Android can deliver a notification event to a process that has no mounted component.
registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
