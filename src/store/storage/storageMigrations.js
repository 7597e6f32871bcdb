function renameKeyPrefixes(entries, newPrefixes) {
  const renameKey = key =>
    Object.entries(newPrefixes).reduce(
      (newKey, [prefix, newPrefix]) => newKey.replace(prefix, newPrefix),
      key,
    );
  return Object.fromEntries(Object.entries(entries).map(([key, value]) => [renameKey(key), value]));
}

function convertToFormat2(entries) {
  return renameKeyPrefixes(entries, {
    'device/runningTests/': 'device/runningExaminations/',
    'device/requestDrafts/': 'device/techRequestDrafts/',
  });
}

/**
 * Each function takes all entries of one format, by key, and returns those of the next. The first
 * takes format 1. Never change one that has been released.
 */
export const STORAGE_MIGRATIONS = [convertToFormat2];
