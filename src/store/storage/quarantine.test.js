import { Scenario } from '../../../dev/testing/Scenario';
import { selectNotices } from '../device/deviceSlice';

let scenario;

async function restartWithCorruptEntry(keyPrefix, text = '{"id": "tru') {
  const storage = scenario.device.storages.get(`user-${scenario.user.id}`);
  const key = [...storage.keys()].find(storedKey => storedKey.startsWith(keyPrefix));
  storage.set(key, text);
  scenario.api.isOffline = false;
  await scenario.restartApp();
  return { storage, key };
}

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);
});

describe.each(['{"id": "tru', 'null', '{}'])('the stored text %s', text => {
  test.each(['records/tasks/', 'records/templateVersions/', 'checkpoint'])(
    'in %s loses no answer',
    async keyPrefix => {
      await restartWithCorruptEntry(keyPrefix, text);

      expect(scenario.getAnswer().value).toBe('no');
    },
  );
});

test('a corrupt write stays on the phone', async () => {
  const { storage, key } = await restartWithCorruptEntry('queue/writes/');

  expect(storage.get(`quarantine/${key}`)).toContain('tru');
});

test('the user is told of a corrupt write', async () => {
  await restartWithCorruptEntry('queue/writes/');

  expect(scenario.select(selectNotices)).toHaveProperty('corruptWork');
});

test('a corrupt account asks for a new sign-in', async () => {
  await restartWithCorruptEntry('account');

  expect(scenario.getSession().status).toBe('signedOut');
});
