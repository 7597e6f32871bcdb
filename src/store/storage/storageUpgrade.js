// AsyncStorage cannot set and remove keys atomically. An upgrade is therefore first stored whole,
// as one journal value, and then applied; if that is interrupted, the next launch applies it again.
import { convertToFormat2 } from './format2';
import { isQuarantined } from './quarantine';

// Each takes all entries of one format, by key, and returns those of the next. The first takes
// format 1. Never change one that has been released.
const STORAGE_MIGRATIONS = [convertToFormat2];
const FORMAT_VERSION = STORAGE_MIGRATIONS.length + 1;
const JOURNAL_KEY = 'upgradeJournal';

async function applyJournal(jsonStorage, journal) {
  await jsonStorage.writeEntries(Object.entries(journal));
  await jsonStorage.removeKeys(
    jsonStorage
      .listKeys()
      .filter(key => key !== JOURNAL_KEY && !isQuarantined(key) && !(key in journal)),
  );
  await jsonStorage.removeKeys([JOURNAL_KEY]);
}

/** Returns a user's stored entries, after converting them on disk to the current format. */
export async function upgradeEntries(
  jsonStorage,
  { [JOURNAL_KEY]: unfinishedJournal, ...storedEntries },
) {
  const { formatVersion, ...entries } = unfinishedJournal ?? storedEntries;
  if (formatVersion > FORMAT_VERSION) {
    throw new Error(`Storage has formatVersion ${formatVersion}; this app reads ${FORMAT_VERSION}`);
  }
  if (unfinishedJournal) {
    await applyJournal(jsonStorage, unfinishedJournal);
  }
  if (formatVersion === FORMAT_VERSION) {
    return entries;
  }
  const upgradedEntries = STORAGE_MIGRATIONS.slice((formatVersion ?? FORMAT_VERSION) - 1).reduce(
    (result, convertEntries) => convertEntries(result),
    entries,
  );
  const journal = { ...upgradedEntries, formatVersion: FORMAT_VERSION };
  await jsonStorage.writeEntries([[JOURNAL_KEY, journal]]);
  await applyJournal(jsonStorage, journal);
  return upgradedEntries;
}
