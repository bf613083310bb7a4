/** The entry point of the browser preview. It passes stand-ins for the device services. */
import { AppRegistry } from 'react-native';

import App from '../../App';
import { previewServices } from '../standIns';

const rootTag = document.getElementById('root');

AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', {
  rootTag,
  initialProps: { apiBaseUrl: rootTag.dataset.apiUrl, services: previewServices },
});
