import { createSessionManager } from '../../src/runtime/sessionManager';
import { selectPendingCount } from '../../src/store/queue/queueSelectors';
import { selectAnswer } from '../../src/store/tasks/taskSelectors';
import { changeAnswer } from '../../src/store/tasks/taskThunks';
import { buildTask, buildTemplate, buildTemplateVersion, buildUser, NOW } from './records';
import { StandInApi } from './StandInApi';
import { StandInDevice } from './StandInDevice';

const scenarios = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  const [error] = scenarios
    .splice(0)
    .flatMap(({ api, device }) => [
      ...api.contractErrors.map(text => new Error(text)),
      ...device.loggedErrors,
    ]);
  if (error) {
    throw error;
  }
});

/** An employee with one task, their manager, and one phone: the app's real store and sync without its screens. */
export class Scenario {
  api = new StandInApi();
  device = new StandInDevice();
  user = buildUser();
  manager = buildUser({ displayName: 'Mara Manager', role: 'manager' });

  constructor(templateFields, taskFields) {
    this.template = buildTemplateVersion(templateFields);
    this.api.users.push(this.user, this.manager);
    this.api.templates.push(buildTemplate(this.template, { authorId: this.manager.id }));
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
