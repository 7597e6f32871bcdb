import { StandInDevice } from '../../dev/testing/StandInDevice';
import { createSessionManager } from '../../src/runtime/sessionManager';

/** The app's real store and sync code, on an unreliable connection to the real server. */
export class SimulatedPhone {
  device = new StandInDevice();
  /** What happens to the next requests: "none", "drop", "loseResponse" or "duplicate". */
  faults = [];
  /** The writes that the server acknowledged, whether or not the phone heard it. */
  appliedWrites = new Map();

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
  }

  async forwardRequest({ method, url, params, headers, data: body }) {
    const response = await fetch(`${this.serverUrl}${url}?since=${params?.since ?? ''}`, {
      method,
      headers: headers.toJSON(),
      body,
    });
    const data = JSON.parse(await response.text());
    data.results?.forEach(({ writeId, status }, index) => {
      if (status === 200) {
        this.appliedWrites.set(writeId, JSON.parse(body).writes[index]);
      }
    });
    return { status: response.status, data };
  }

  httpAdapter = async config => {
    const fault = this.faults.shift();
    const copyCount = { drop: 0, duplicate: 2 }[fault] ?? 1;
    let response;
    for (let index = 0; index < copyCount; index += 1) {
      response = await this.forwardRequest(config);
    }
    if (fault === 'drop' || fault === 'loseResponse') {
      throw new Error('Network Error');
    }
    return response;
  };

  getRuntime() {
    return this.sessionManager.getSnapshot().runtime;
  }

  getState() {
    return this.getRuntime().store.getState();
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

  /** Saves, as going to the background does, and kills the app with any sync in progress. */
  async restartApp() {
    await this.getRuntime().saveState();
    this.process.isKilled = true;
    await this.startApp();
  }
}
