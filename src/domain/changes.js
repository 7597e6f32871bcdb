// A change is {changedAt, [field]: value}, with an itemId if the field belongs to an answer.

export function hasEqualFields(first, second, fieldNames) {
  return fieldNames.every(name => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

/** No change of status replaces another, because the server checks each transition. */
function getChangeKey({ itemId = '', changedAt, ...fields }) {
  return 'status' in fields ? changedAt : `${itemId}:${Object.keys(fields).join()}`;
}

/**
 * Builds one change per field. Each is at least 1 ms later than the value that it replaces, so an
 * edit wins over what the user saw even if another device's clock is ahead.
 */
export function buildChanges(target, fields, now) {
  return Object.entries(fields).map(([field, value]) => {
    const previousTime = target.changedAt[field] ? Date.parse(target.changedAt[field]) : 0;
    const changedAt = new Date(Math.max(now.getTime(), previousTime + 1)).toISOString();
    return { changedAt, [field]: value };
  });
}

/** Keeps the last change of each field. */
export function mergeChanges(earlierChanges, laterChanges) {
  const entries = [...earlierChanges, ...laterChanges].map(change => [
    getChangeKey(change),
    change,
  ]);
  return [...new Map(entries).values()];
}

/** Applies a change as the server will: for each field, the later `changedAt` wins. */
export function applyChange(target, { changedAt, ...fields }) {
  const result = { ...target, changedAt: { ...target.changedAt } };
  for (const [field, value] of Object.entries(fields)) {
    if (Date.parse(changedAt) >= Date.parse(target.changedAt[field] ?? changedAt)) {
      result[field] = value;
      result.changedAt[field] = changedAt;
    }
  }
  return result;
}
