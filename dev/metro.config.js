// Serves the app to a browser. Its only substitution is react-native-web for react-native.
const fs = require('node:fs');
const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');
const { Terminal } = require('metro');

const phoneConfig = require('../metro.config');
const QuietReporter = require('./QuietReporter');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const STATIC_FILES = {
  '/': path.join(__dirname, 'index.html'),
  '/fonts/MaterialDesignIcons.ttf':
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ...Object.fromEntries(
    fs.readdirSync(FONT_DIRECTORY).map(name => [`/fonts/${name}`, path.join(FONT_DIRECTORY, name)]),
  ),
};

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    webModuleName,
    platform,
  );
}

function addStaticFiles(metroMiddleware) {
  return (request, response, next) => {
    const filePath = STATIC_FILES[request.url.split('?')[0]];
    return filePath
      ? fs.createReadStream(filePath).pipe(response)
      : metroMiddleware(request, response, next);
  };
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.dirname(__dirname),
  reporter: new QuietReporter(new Terminal(process.stdout)),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: { enhanceMiddleware: addStaticFiles },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
});
