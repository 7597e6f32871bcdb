import releasedPhone from '../../../dev/releases/1.0.0/phone.json';
import { StandInDevice } from '../../../dev/testing/StandInDevice';
import { openJsonStorage } from './jsonStorage';
import { upgradeEntries } from './storageUpgrade';

const { userId } = JSON.parse(releasedPhone.storages.device.session);
// Enough entries for the upgrade to take several batches.
const FILLER_ENTRIES = Array.from({ length: 900 }, (_, index) => [
  `records/users/${index}`,
  JSON.stringify({ id: index, displayName: 'Filler' }),
]);

function createReleasedStorage() {
  const device = new StandInDevice();
  const values = new Map([
    ...FILLER_ENTRIES,
    ...Object.entries(releasedPhone.storages[`user-${userId}`]),
  ]);
  device.storages.set('user', values);
  return { device, values, storage: device.openStorage('user') };
}

/** Fails every change after the first `changeCount`, as if the app had been killed. */
function limitChanges(storage, changeCount) {
  let remainingCount = changeCount;
  const limitCalls = change => argument => {
    remainingCount -= 1;
    return remainingCount < 0 ? Promise.reject(new Error('Killed')) : change(argument);
  };
  return {
    ...storage,
    setMany: limitCalls(storage.setMany),
    removeMany: limitCalls(storage.removeMany),
  };
}

async function upgradeStorage(storage) {
  const jsonStorage = await openJsonStorage(storage);
  return upgradeEntries(jsonStorage, await jsonStorage.readAll());
}

test('an upgrade is saved, so the next launch writes nothing', async () => {
  const { device, storage } = createReleasedStorage();
  await upgradeStorage(storage);
  device.writtenKeys = [];

  await upgradeStorage(storage);

  expect(device.writtenKeys).toEqual([]);
});

test('the next launch reads what the upgrade returned', async () => {
  const { storage } = createReleasedStorage();
  const expectedEntries = await upgradeStorage(storage);

  expect(await upgradeStorage(storage)).toEqual(expectedEntries);
});

test.each([0, 1, 2, 3, 4, 5])(
  'an upgrade interrupted after %i changes finishes at the next launch',
  async changeCount => {
    const uninterrupted = createReleasedStorage();
    await upgradeStorage(uninterrupted.storage);
    const { values, storage } = createReleasedStorage();
    await expect(upgradeStorage(limitChanges(storage, changeCount))).rejects.toThrow('Killed');

    await upgradeStorage(storage);

    expect(values).toEqual(uninterrupted.values);
  },
);
