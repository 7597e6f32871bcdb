import { Scenario } from '../../dev/testing/Scenario';
import { selectHasStorageError } from './syncSlice';
import { selectTasks } from './taskSelectors';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a tap is on disk before any timer fires', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;

  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(0);
  await scenario.restartApp();

  expect(scenario.getAnswer().value).toBe('no');
});

test('a draft among 3,000 cached tasks survives an offline restart', async () => {
  const scenario = new Scenario();
  Array.from({ length: 2_999 }, () => scenario.addTask());
  await scenario.signIn();
  scenario.api.isOffline = true;
  scenario.editAnswer({ comment: 'Draft' });
  await scenario.advanceTime(1_000);

  await scenario.restartApp();

  expect([scenario.select(selectTasks).length, scenario.getAnswer().comment]).toEqual([
    3_000,
    'Draft',
  ]);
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

  expect([scenario.select(selectHasStorageError), scenario.api.appliedWrites.length]).toEqual([
    true,
    1,
  ]);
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
  scenario.device.storages.get(`user-${scenario.user.id}`).set('formatVersion', '2');

  await scenario.restartApp();

  expect(scenario.getSession().status).toBe('failed');
});

test('a closed task leaves the phone after 30 days', async () => {
  const scenario = await new Scenario({}, { status: 'accepted' }).signIn();

  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await scenario.runSync();

  expect(scenario.select(selectTasks)).toEqual([]);
});
