import { buildUser } from '../../dev/testing/records';
import { Scenario } from '../../dev/testing/Scenario';
import { selectTasks } from '../store/taskSelectors';

async function signOutWithQueuedWork(scenario = new Scenario()) {
  await scenario.signIn();
  scenario.editAnswer({ value: 'no' });
  await scenario.sessionManager.signOut();
  return scenario;
}

test('the next user neither sees nor sends the previous user’s work', async () => {
  const scenario = await signOutWithQueuedWork();
  const nextUser = buildUser();
  scenario.api.users.push(nextUser);

  await scenario.sessionManager.signIn(nextUser);
  await scenario.advanceTime(60_000);

  expect([
    scenario.select(selectTasks),
    scenario.getPendingCount(),
    scenario.api.appliedWrites,
  ]).toEqual([[], 0, []]);
});

test('work kept at sign-out is sent when its user signs in again', async () => {
  const scenario = await signOutWithQueuedWork();

  await scenario.signIn();

  expect(scenario.task.answers).toMatchObject([{ value: 'no' }]);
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

  await Promise.all(
    [1, 2, 3].map(since => client.sendRequest({ url: '/sync', params: { since } })),
  );

  expect(scenario.api.requestedRoutes.filter(route => route === 'POST /auth/refresh')).toHaveLength(
    1,
  );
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
    isSaved: true,
  });
});

test('a forced sign-out with a full disk reports that the work is not saved', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.isStorageFull = true;
  scenario.api.failRoute('POST /sync', 403, 'account_inactive');

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);

  expect(scenario.getSession()).toMatchObject({ unsentCount: 1, isSaved: false });
});
