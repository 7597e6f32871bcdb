import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeAdapters } from './src/native';

function PhoneApp() {
  return <App adapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
