const { execFileSync, spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { PYTHON_PATH, serverEnvironment } = require('../../dev/environment');
const { PREVIEW_URL } = require('./preview');

function waitForAddress(serverProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    serverProcess.once('exit', () => reject(new Error(`The test server exited:\n${output}`)));
    serverProcess.stderr.on('data', function readOutput(chunk) {
      output += chunk;
      const address = /running on (http:\S+) /.exec(output)?.[1];
      if (address) {
        serverProcess.stderr.off('data', readOutput);
        serverProcess.stderr.on(
          'data',
          text => String(text).startsWith('INFO') || process.stderr.write(text),
        );
        resolve(address);
      }
    });
  });
}

/** The real API (dev/test_server.py) on a free port, with a temporary database. */
class TestServer {
  /** With `releaseDirectory`, it starts on that release's upgraded database and its photos. */
  async start(releaseDirectory) {
    const databaseUrl = new URL(serverEnvironment.DATABASE_URL);
    databaseUrl.pathname = `/tickwell_test_${randomBytes(8).toString('hex')}`;
    this.environment = {
      ...serverEnvironment,
      DATABASE_URL: databaseUrl.href,
      PHOTO_DIRECTORY: fs.mkdtempSync(path.join(os.tmpdir(), 'tickwell-')),
      CORS_ORIGINS: PREVIEW_URL,
      TZ: 'UTC',
    };
    if (releaseDirectory) {
      const dumpPath = path.join(releaseDirectory, 'database.sql');
      this.runModule('dev.databases', 'create', '--dump-path', dumpPath);
      fs.cpSync(path.join(releaseDirectory, 'photos'), this.environment.PHOTO_DIRECTORY, {
        recursive: true,
      });
    } else {
      this.runModule('dev.databases', 'create');
    }
    const serverArguments =
      '-m uvicorn dev.test_server:app --port 0 --no-access-log --timeout-keep-alive 600';
    this.process = spawn(PYTHON_PATH, serverArguments.split(' '), { env: this.environment });
    this.url = await waitForAddress(this.process);
    return this;
  }

  async stop() {
    this.process.kill('SIGKILL');
    await once(this.process, 'exit');
    this.runModule('dev.databases', 'drop');
    fs.rmSync(this.environment.PHOTO_DIRECTORY, { recursive: true });
  }

  runModule(...moduleArguments) {
    return execFileSync(PYTHON_PATH, ['-m', ...moduleArguments], { env: this.environment });
  }

  async sendRequest(method, url, body, accessToken) {
    const response = await fetch(this.url + url, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`${method} ${url} answered ${status}: ${text}`), { status });
    }
    return text && JSON.parse(text);
  }

  post(url, body) {
    return this.sendRequest('POST', url, body);
  }
}

module.exports = { TestServer };
