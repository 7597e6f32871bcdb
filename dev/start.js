// `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');

const { concurrently } = require('concurrently');

const { DATA_DIRECTORY, PYTHON_PATH, serverEnvironment } = require('./environment');

const PYTHON = 'server/.venv/bin/python -m';
const COMMANDS = [
  {
    name: 'api',
    command: `${PYTHON} uvicorn tickwell.main:app --port 8000 --reload --reload-dir server/tickwell --log-level warning`,
    env: serverEnvironment,
  },
  {
    name: 'worker',
    command: `${PYTHON} celery --quiet --app tickwell.worker worker --beat --concurrency 3 --schedule dev/.data/schedule`,
    env: serverEnvironment,
  },
  {
    name: 'metro',
    command: 'react-native start --port 8081 --custom-log-reporter-path dev/QuietReporter.js',
  },
  { name: 'preview', command: 'metro serve --config dev/metro.config.js --port 8082' },
  { name: 'ready', command: `${PYTHON} dev.announce`, env: serverEnvironment },
];

if (!fs.existsSync(PYTHON_PATH)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}
fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
if (
  spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], { env: serverEnvironment, stdio: 'inherit' })
    .status !== 0
) {
  process.exit(1);
}

concurrently(COMMANDS, { killOthersOn: ['failure'], prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
