import { StandInDevice } from '../../../dev/testing/StandInDevice';
import { openJsonStorage } from './jsonStorage';

const LARGE_TEXT = '😀'.repeat(700_000);

let storage;
let jsonStorage;

beforeEach(async () => {
  storage = new StandInDevice().openStorage('test');
  jsonStorage = await openJsonStorage(storage);
  await jsonStorage.writeEntries([['key', LARGE_TEXT]]);
});

test('a value over 2 MB is read back whole', async () => {
  const { key } = await (await openJsonStorage(storage)).readAll();

  expect(key === LARGE_TEXT).toBe(true);
});

test('no part ends inside a surrogate pair', () => {
  const parts = Object.values(storage.getMany(storage.getAllKeys()));

  expect(parts.every(part => part.isWellFormed())).toBe(true);
});

test('a shorter value replaces every part of a longer one', async () => {
  await jsonStorage.writeEntries([['key', 'short']]);

  expect(await (await openJsonStorage(storage)).readAll()).toEqual({ key: 'short' });
});

test('removing a key removes all its parts', async () => {
  await jsonStorage.removeKeys(['key']);

  expect(storage.getAllKeys()).toEqual([]);
});
