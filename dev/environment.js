// The server's environment for development and tests. Variables that are already set take priority.
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const DATA_DIRECTORY = path.join(__dirname, '.data');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

const serverEnvironment = {
  DATABASE_URL: 'postgresql:///tickwell_dev',
  REDIS_URL: 'redis://localhost:6379/0',
  JWT_SECRET: 'this-secret-is-for-development-only',
  PHOTO_DIRECTORY: path.join(DATA_DIRECTORY, 'photos'),
  CORS_ORIGINS: 'http://localhost:8082,http://127.0.0.1:8082',
  ...process.env,
  PYTHONPATH: [ROOT_DIRECTORY, path.join(ROOT_DIRECTORY, 'server')].join(path.delimiter),
};

module.exports = { DATA_DIRECTORY, PYTHON_PATH, serverEnvironment };
