// The browser preview's entry point. It gives the app stand-ins for the native adapters.
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { fontFamilies } from '../src/theme';
import { browserAdapters } from './browser/adapters';

function PreviewApp() {
  return <App adapters={browserAdapters} />;
}

async function loadFont(family) {
  document.fonts.add(await new FontFace(family, `url(/fonts/${family}.ttf)`).load());
}

AppRegistry.registerComponent(appName, () => PreviewApp);
Promise.all([...Object.values(fontFamilies), 'MaterialDesignIcons'].map(loadFont)).then(() =>
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') }),
);
