// Writes server/openapi.json, and from it the app's API types and size limits.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const options = { stdio: 'inherit' };

execFileSync('.venv/bin/python', ['-m', 'tickwell', 'export-openapi', 'openapi.json'], {
  ...options,
  cwd: 'server',
});
execFileSync(
  'openapi-typescript',
  ['server/openapi.json', '--output', 'src/services/api.d.ts'],
  options,
);

const limits = JSON.parse(fs.readFileSync('server/openapi.json', 'utf8'))['x-limits'];
fs.writeFileSync('src/domain/limits.json', `${JSON.stringify(limits, null, 2)}\n`);
