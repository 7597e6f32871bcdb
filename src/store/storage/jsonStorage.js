// JSON values on top of an AsyncStorage instance, within Android's limits: SQLite binds at most 999
// variables in a statement and cannot read a row over 2 MB. Longer values continue in the keys
// "<key>#1", "<key>#2" and so on.
import { splitIntoBatches } from '../../utils/collections';

const MAX_BATCH_SIZE = 400;
const MAX_PART_LENGTH = 400_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

function getPartKey(key, index) {
  return index === 0 ? key : `${key}#${index}`;
}

function splitText(text) {
  if (text.length <= MAX_PART_LENGTH) {
    return [text];
  }
  const isInsidePair = HIGH_SURROGATE_PATTERN.test(text[MAX_PART_LENGTH - 1]);
  const length = isInsidePair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

/** Returns corrupt JSON as its text, so that one value cannot make the others unreadable. */
function parseText(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export async function openJsonStorage(storage) {
  const storedKeys = new Set(await storage.getAllKeys());

  function listKeys() {
    return [...storedKeys].filter(key => !key.includes('#'));
  }

  function listPartKeys(key) {
    const partKeys = [];
    while (storedKeys.has(getPartKey(key, partKeys.length))) {
      partKeys.push(getPartKey(key, partKeys.length));
    }
    return partKeys;
  }

  async function readAll() {
    const batches = splitIntoBatches([...storedKeys], MAX_BATCH_SIZE);
    const parts = Object.assign(
      {},
      ...(await Promise.all(batches.map(keys => storage.getMany(keys)))),
    );
    const readText = key =>
      listPartKeys(key)
        .map(partKey => parts[partKey])
        .join('');
    return Object.fromEntries(listKeys().map(key => [key, parseText(readText(key))]));
  }

  /** Writes [key, value] entries in order. Each batch, and so each value, is atomic. */
  async function writeEntries(entries) {
    for (const batch of splitIntoBatches(entries, MAX_BATCH_SIZE)) {
      const parts = {};
      for (const [key, value] of batch) {
        const texts = splitText(JSON.stringify(value));
        const partCount = Math.max(texts.length, listPartKeys(key).length);
        for (let index = 0; index < partCount; index += 1) {
          parts[getPartKey(key, index)] = texts[index] ?? '';
        }
      }
      await storage.setMany(parts);
      Object.keys(parts).forEach(partKey => storedKeys.add(partKey));
    }
  }

  async function removeKeys(keys) {
    for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
      const partKeys = batch.flatMap(listPartKeys);
      await storage.removeMany(partKeys);
      partKeys.forEach(partKey => storedKeys.delete(partKey));
    }
  }

  return { listKeys, readAll, writeEntries, removeKeys };
}
