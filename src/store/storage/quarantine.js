// A corrupt entry moves to "quarantine/<key>", where it stays on the phone but is never read.
const QUARANTINE_PREFIX = 'quarantine/';

// By key prefix, the fields that an entry has in every storage format.
const REQUIRED_FIELDS = {
  account: ['user'],
  checkpoint: ['cursor', 'staleIds', 'clockOffsetMs'],
  'records/tasks/': ['id', 'type', 'status', 'answers', 'submissions', 'reviews'],
  'records/templateVersions/': ['items'],
  'records/templates/': ['id', 'items'],
  'records/shifts/': ['id', 'start', 'corrections', 'changedAt'],
  'records/requests/': ['id', 'status', 'photoIds', 'changedAt'],
  'records/users/': ['id', 'displayName'],
  'records/departments/': ['id', 'name'],
  'queue/writes/': ['writeId', 'type', 'recordId', 'body'],
  'queue/photos/': ['id', 'type', 'recordId'],
  'templateDrafts/': ['id', 'settings', 'sections'],
};

const KEY_PREFIXES = Object.keys(REQUIRED_FIELDS);

function isIntact([key, value]) {
  if (key === 'formatVersion') {
    return Number.isInteger(value);
  }
  const fieldNames = REQUIRED_FIELDS[KEY_PREFIXES.find(prefix => key.startsWith(prefix))];
  return fieldNames
    ? fieldNames.every(name => (value?.[name] ?? null) !== null)
    : typeof value !== 'string' || key === 'device/camera/error';
}

export function isQuarantined(key) {
  return key.startsWith(QUARANTINE_PREFIX);
}

export function isUnsentWorkKey(key) {
  return /^queue\/|Drafts\//.test(key);
}

/** Reads a user's stored entries, after moving the corrupt ones to quarantine. */
export async function readIntactEntries(jsonStorage) {
  const entries = Object.entries(await jsonStorage.readAll()).filter(
    ([key]) => !isQuarantined(key),
  );
  const corruptEntries = entries.filter(entry => !isIntact(entry));
  const corruptKeys = corruptEntries.map(([key]) => key);
  await jsonStorage.writeEntries(
    corruptEntries.map(([key, value]) => [QUARANTINE_PREFIX + key, value]),
  );
  await jsonStorage.removeKeys(corruptKeys);
  return { entries: Object.fromEntries(entries.filter(isIntact)), corruptKeys };
}
