// What can be checked in the native projects without building them.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';

import { version } from '../../package.json';

function runApiUrlCheck(configuration, filesByName) {
  const rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/tickwell-`);
  fs.mkdirSync(`${rootDirectory}/ios`);
  Object.entries(filesByName).forEach(([name, text]) =>
    fs.writeFileSync(`${rootDirectory}/${name}`, text),
  );
  const env = {
    PATH: process.env.PATH,
    CONFIGURATION: configuration,
    SRCROOT: `${rootDirectory}/ios`,
  };
  const { status } = spawnSync('sh', ['ios/check-api-url.sh'], { env });
  fs.rmSync(rootDirectory, { recursive: true });
  return status;
}

test.each([
  ['Release', { '.env.production': 'API_URL=https://example.com' }, 0],
  ['Release', { '.env.production': 'API_URL="https://example.com"' }, 0],
  ['Release', { '.env.production': 'API_URL=http://example.com' }, 1],
  ['Release', { '.env.production': '# API_URL=https://example.com' }, 1],
  ['Release', { '.env': 'API_URL=https://example.com' }, 1],
  ['Debug', {}, 0],
])('an iOS %s build with %j exits with %i', (configuration, filesByName, expectedStatus) => {
  expect(runApiUrlCheck(configuration, filesByName)).toBe(expectedStatus);
});

test.each([
  ['android/app/build.gradle', /versionName "(.*)"/g],
  ['ios/Tickwell.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.*);/g],
])('%s has the version that the app sends', (path, pattern) => {
  const versions = [...fs.readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);

  expect(new Set(versions)).toEqual(new Set([version]));
});
