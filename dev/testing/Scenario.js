import { createSessionManager } from '../../src/runtime/sessionManager';
import { selectPendingCount } from '../../src/store/queueSelectors';
import { selectAnswer } from '../../src/store/taskSelectors';
import { changeAnswer } from '../../src/store/taskThunks';
import { buildTask, buildTemplateVersion, buildUser, NOW } from './records';
import { StandInApi } from './StandInApi';
import { StandInDevice } from './StandInDevice';

const scenarios = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  const [contractError] = scenarios.splice(0).flatMap(({ api }) => api.contractErrors);
  if (contractError) {
    throw new Error(contractError);
  }
});

/** One employee with one task, on one phone: the app's real store and sync without its screens. */
export class Scenario {
  api = new StandInApi();
  device = new StandInDevice();
  user = buildUser();

  constructor(templateFields, taskFields) {
    this.template = buildTemplateVersion(templateFields);
    this.api.users.push(this.user);
    this.api.templateVersions.push(this.template);
    this.task = this.addTask(taskFields);
    scenarios.push(this);
  }

  addTask(fields) {
    const task = buildTask(this.user, this.template, fields);
    this.api.tasks.push(task);
    return task;
  }

  /** Kills the running app without warning, and returns the adapters for a new process. */
  startProcess() {
    Object.assign(this.process ?? {}, { isKilled: true });
    this.process = {};
    return this.device.createAdapters(this.api, this.process);
  }

  async restartApp() {
    this.sessionManager = createSessionManager(this.startProcess());
    await this.sessionManager.restoreSession();
    await this.advanceTime(0);
  }

  async signIn(user = this.user) {
    await this.restartApp();
    await this.sessionManager.signIn({ login: user.login, password: user.id });
    await this.advanceTime(1_000);
    return this;
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  getSession() {
    return this.sessionManager.getSnapshot();
  }

  runSync() {
    return this.getSession().runtime.requestSync();
  }

  dispatch(action) {
    return this.getSession().runtime.store.dispatch(action);
  }

  select(selector, ...args) {
    return selector(this.getSession().runtime.store.getState(), ...args);
  }

  editAnswer(fields, task = this.task) {
    this.dispatch(changeAnswer(task.id, this.template.items[0].id, fields));
  }

  getAnswer(task = this.task) {
    return this.select(selectAnswer, task.id, this.template.items[0].id);
  }

  getPendingCount() {
    return this.select(selectPendingCount);
  }
}
