// A change is {changedAt, [field]: value}, with an itemId if the field belongs to an answer. Its
// photoIds adds photos and its removedPhotoIds removes them; each photo has its own timestamp.

export function hasEqualFields(first, second, fieldNames) {
  return fieldNames.every(name => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

export function getPhotoTimestampName(photoId) {
  return `photo:${photoId}`;
}

/** No change of status replaces another, because the server checks each transition. */
function getChangeKey({ itemId = '', changedAt, photoIds = [], removedPhotoIds = [], ...fields }) {
  return 'status' in fields
    ? changedAt
    : [itemId, ...Object.keys(fields), ...photoIds, ...removedPhotoIds].join();
}

/** Splits `fields` into [timestamp name, edit]. Its photoIds is the whole new list. */
function listEdits({ photoIds, ...fields }, previousIds = []) {
  const newIds = photoIds ?? previousIds;
  const listPhotoEdits = (field, ids, otherIds) =>
    ids
      .filter(id => !otherIds.includes(id))
      .map(id => [getPhotoTimestampName(id), { [field]: [id] }]);
  return [
    ...Object.entries(fields).map(([field, value]) => [field, { [field]: value }]),
    ...listPhotoEdits('photoIds', newIds, previousIds),
    ...listPhotoEdits('removedPhotoIds', previousIds, newIds),
  ];
}

/**
 * Builds one change per field and photo. Each is at least 1 ms later than the value that it
 * replaces, so an edit wins over what the user saw even if another device's clock is ahead.
 */
export function buildChanges(target, fields, now) {
  return listEdits(fields, target.photoIds).map(([name, edit]) => {
    const previousTime = target.changedAt[name] ? Date.parse(target.changedAt[name]) : 0;
    return {
      changedAt: new Date(Math.max(now.getTime(), previousTime + 1)).toISOString(),
      ...edit,
    };
  });
}

/** Builds changes that repeat the content of `target` with its own timestamps. */
export function buildRepeatedChanges(target, fieldNames, now) {
  const editedNames = fieldNames.filter(name => name === 'photoIds' || target.changedAt[name]);
  return listEdits(Object.fromEntries(editedNames.map(name => [name, target[name]]))).map(
    ([name, edit]) => ({ changedAt: target.changedAt[name] ?? now.toISOString(), ...edit }),
  );
}

/** The changes that a queued write sends: its edits, and any answers that its submission repeats. */
export function listWriteChanges({ changes, repeatedChanges = [] }) {
  const texts = new Set(changes.map(change => JSON.stringify(change)));
  return [...changes, ...repeatedChanges.filter(change => !texts.has(JSON.stringify(change)))];
}

export function listAddedPhotoIds(body) {
  return [...listWriteChanges(body), ...(body.notes ?? [])].flatMap(
    ({ photoIds = [] }) => photoIds,
  );
}

/** Keeps the last change of each field. */
export function mergeChanges(earlierChanges, laterChanges) {
  const entries = [...earlierChanges, ...laterChanges].map(change => [
    getChangeKey(change),
    change,
  ]);
  return [...new Map(entries).values()];
}

/** Applies a change as the server will: for each field and photo, the later `changedAt` wins. */
export function applyChange(target, { changedAt, photoIds = [], removedPhotoIds = [], ...fields }) {
  const result = { ...target, changedAt: { ...target.changedAt } };
  function applyEdit(name, edit) {
    if (Date.parse(changedAt) >= Date.parse(target.changedAt[name] ?? changedAt)) {
      Object.assign(result, edit);
      result.changedAt[name] = changedAt;
    }
  }
  Object.entries(fields).forEach(([field, value]) => applyEdit(field, { [field]: value }));
  for (const id of photoIds) {
    applyEdit(getPhotoTimestampName(id), { photoIds: [...new Set([...result.photoIds, id])] });
  }
  for (const id of removedPhotoIds) {
    applyEdit(getPhotoTimestampName(id), {
      photoIds: result.photoIds.filter(other => other !== id),
    });
  }
  return result;
}
