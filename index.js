// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeDevice } from '@app/device/native';

import { name as appName, serverUrl } from './app.json';

const device = createNativeDevice();
const defaultServerUrl = __DEV__ ? serverUrl.debug : serverUrl.release;

function Root() {
  return <App device={device} defaultServerUrl={defaultServerUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
