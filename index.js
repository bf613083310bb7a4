import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/services/device';

const apiBaseUrl = process.env.API_BASE_URL;
if (!apiBaseUrl) {
  throw new Error('API_BASE_URL was not set when the bundle was built');
}

function PhoneApp() {
  return <App apiBaseUrl={apiBaseUrl} services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
