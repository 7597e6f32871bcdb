import { Scenario } from '../../../dev/testing/Scenario';
import { selectHasStorageError } from '../sync/syncSlice';
import { selectTasks } from '../tasks/taskSelectors';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a tap is on disk before any timer fires', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(0);
  await scenario.restartApp();

  expect(scenario.getAnswer().value).toBe('no');
});

test('3,000 cached tasks survive an offline restart', async () => {
  const scenario = new Scenario();
  Array.from({ length: 2_999 }, () => scenario.addTask());
  await scenario.signIn();
  scenario.api.isOffline = true;

  await scenario.restartApp();

  expect(scenario.select(selectTasks)).toHaveLength(3_000);
});

test('the cursor is saved after the records that it covers', async () => {
  const { device } = await new Scenario().signIn();

  expect(device.writtenKeys.at(-1)).toBe('checkpoint');
});

test('work is still sent while storage is full', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.isStorageFull = true;

  scenario.editAnswer({ value: 'no' });
  await scenario.runSync();

  expect(scenario.api.appliedWrites).toHaveLength(1);
});

test('a failed save is reported', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.isStorageFull = true;

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(0);

  expect(scenario.select(selectHasStorageError)).toBe(true);
});

test('an edit whose save failed is saved once storage has room', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  scenario.device.isStorageFull = true;
  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);

  scenario.device.isStorageFull = false;
  await scenario.advanceTime(5_000);
  await scenario.restartApp();

  expect(scenario.getAnswer().value).toBe('no');
});

test('storage from a newer app is not opened', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.storages.get(`user-${scenario.user.id}`).set('formatVersion', '99');

  await scenario.restartApp();

  expect(scenario.getSession().status).toBe('failed');
  expect(scenario.device.takeLoggedMessages()).toEqual([
    expect.stringContaining('formatVersion 99'),
  ]);
});

test('a closed task leaves the phone after 30 days', async () => {
  const scenario = await new Scenario({}, { status: 'accepted' }).signIn();

  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await scenario.runSync();

  expect(scenario.select(selectTasks)).toEqual([]);
});
