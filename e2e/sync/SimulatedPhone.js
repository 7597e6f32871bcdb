import fs from 'node:fs';

import { StandInDevice } from '../../dev/testing/StandInDevice';
import { createSessionManager } from '../../src/runtime/sessionManager';

const PHOTO_CONTENT = fs.readFileSync(require.resolve('./photo.jpg'));

/** The app's real store and sync code, on an unreliable connection to the real server. */
export class SimulatedPhone {
  device = new StandInDevice();
  /** What happens to the next requests: "none", "drop", "loseResponse" or "duplicate". */
  faults = [];
  /** The writes that the server acknowledged, whether or not the phone heard it. */
  appliedWrites = new Map();

  /** The size of each exchange so far, headers included, with the response as compressed. */
  byteCounts = [];
  activeRequestCount = 0;

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
  }

  async forwardRequest(url, options) {
    this.activeRequestCount += 1;
    const response = await fetch(this.serverUrl + url, options);
    const text = await response.text();
    this.activeRequestCount -= 1;
    const headerText = [url, ...Object.entries(options.headers), ...response.headers].join();
    this.byteCounts.push(
      Buffer.byteLength(headerText + (options.body ?? '')) +
        Number(response.headers.get('content-length')),
    );
    const data = text && JSON.parse(text);
    data.results?.forEach(({ writeId, status }, index) => {
      if (status === 200) {
        this.appliedWrites.set(writeId, JSON.parse(options.body).writes[index]);
      }
    });
    return { status: response.status, data };
  }

  async sendWithFault(url, options) {
    const fault = this.faults.shift();
    const copyCount = { drop: 0, duplicate: 2 }[fault] ?? 1;
    let response;
    for (let index = 0; index < copyCount; index += 1) {
      response = await this.forwardRequest(url, options);
    }
    if (fault === 'drop' || fault === 'loseResponse') {
      throw new Error('Network Error');
    }
    return response;
  }

  httpAdapter = ({ method, url, params, headers, data: body }) =>
    this.sendWithFault(`${url}?${new URLSearchParams(params)}`, {
      method,
      headers: headers.toJSON(),
      body,
    });

  uploadImage({ headers, fields }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([PHOTO_CONTENT]), 'photo.jpg');
    return this.sendWithFault('/photos', { method: 'POST', headers, body });
  }

  getRuntime() {
    return this.sessionManager.getSnapshot().runtime;
  }

  getState() {
    return this.getRuntime().store.getState();
  }

  dispatch(action) {
    return this.getRuntime().store.dispatch(action);
  }

  async startApp() {
    this.process = {};
    this.sessionManager = createSessionManager(this.device.createAdapters(this, this.process));
    await this.sessionManager.restoreSession();
  }

  async signIn(user) {
    await this.startApp();
    await this.sessionManager.signIn(user);
    await this.getRuntime().requestSync();
    return this;
  }

  /** Syncs without faults until only failed writes are left, and uploads the photos. */
  async drainQueue() {
    this.faults = [];
    do {
      await this.getRuntime().requestSync();
    } while (Object.values(this.getState().queue.writes).some(write => write.state !== 'failed'));
    await this.getRuntime().requestUploads();
  }

  /** Saves, as going to the background does, and kills the app with any sync in progress. */
  async restartApp() {
    await this.getRuntime().saveState();
    this.process.isKilled = true;
    await this.startApp();
  }
}
