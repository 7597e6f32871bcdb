// Builds both release bundles, checks that they hold no development code, and compiles them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_PREFIXES = ['dev/', 'e2e/', 'node_modules/react-native-web/'];

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleArguments = `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('react-native', bundleArguments.split(' '));

  const sources = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(source =>
    path.relative('.', source),
  );
  const forbiddenSource = sources.find(source =>
    FORBIDDEN_PREFIXES.some(prefix => source.startsWith(prefix)),
  );
  if (forbiddenSource) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSource}`);
  }
  if (!sources.includes('src/native/index.js')) {
    throw new Error(`The ${platform} bundle does not contain src/native/index.js`);
  }

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(
    `${platform}: ${sources.length} modules, ${fs.statSync(`${bundlePath}.hbc`).size} bytes of bytecode`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
