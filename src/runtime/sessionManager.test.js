import { Scenario } from '../../dev/testing/Scenario';
import * as endpoints from '../services/endpoints';
import { selectTasks } from '../store/tasks/taskSelectors';

async function signOutWithQueuedWork(scenario = new Scenario()) {
  await scenario.signIn();
  scenario.editAnswer({ value: 'no' });
  await scenario.sessionManager.signOut();
  return scenario;
}

describe('the next user of the phone', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await signOutWithQueuedWork();
    await scenario.sessionManager.signIn({ login: scenario.manager.login, password: 'any' });
    await scenario.advanceTime(60_000);
  });

  test('sees none of the previous user’s tasks', () => {
    expect(scenario.select(selectTasks)).toEqual([]);
  });

  test('has nothing pending', () => {
    expect(scenario.getPendingCount()).toBe(0);
  });

  test('sends none of the previous user’s writes', () => {
    expect(scenario.api.appliedWrites).toEqual([]);
  });
});

test('work kept at sign-out is sent when its user signs in again', async () => {
  const scenario = await signOutWithQueuedWork();

  await scenario.signIn();

  expect(scenario.task.answers).toMatchObject([{ value: 'no' }]);
});

test('the count of kept work survives a restart', async () => {
  const scenario = await signOutWithQueuedWork();

  await scenario.restartApp();

  expect(scenario.getSession().unsentCount).toBe(1);
});

test('sign-out deletes the records that have no queued work', async () => {
  const scenario = new Scenario();
  scenario.addTask();

  await signOutWithQueuedWork(scenario);

  const keys = [...scenario.device.storages.get(`user-${scenario.user.id}`).keys()];
  expect(keys.filter(key => key.startsWith('records/tasks/'))).toEqual([
    `records/tasks/${scenario.task.id}`,
  ]);
});

test('three 401s at once share one refresh', async () => {
  const scenario = await new Scenario().signIn();
  const { client } = scenario.getSession().runtime;
  scenario.api.accessTokens.clear();

  await Promise.all([1, 2, 3].map(since => client.sendRequest(endpoints.pullChanges, { since })));

  expect(scenario.api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh response signs nobody out', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.accessTokens.clear();
  scenario.api.overrides['POST /auth/refresh'] = () => Promise.reject(new Error('Network Error'));
  await scenario.runSync();

  scenario.api.overrides = {};

  expect(await scenario.runSync()).toBe(true);
});

test.each([
  [401, 'unauthenticated'],
  [403, 'account_inactive'],
])('a refresh refused with %i %s signs out and keeps unsent work', async (status, code) => {
  const scenario = await new Scenario().signIn();
  scenario.api.accessTokens.clear();
  scenario.api.failRoute('POST /auth/refresh', status, code);

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);

  expect(scenario.getSession()).toEqual({
    status: 'signedOut',
    endCode: code,
    unsentCount: 1,
    hasLostWork: false,
  });
});

test('a forced sign-out with a full disk reports that the work is not saved', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.isStorageFull = true;
  scenario.api.failRoute('POST /sync', 403, 'account_inactive');

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);

  expect(scenario.getSession()).toMatchObject({ hasLostWork: true });
});
