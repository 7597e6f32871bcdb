// The layout of a user's storage: "formatVersion", "account", "checkpoint", and one key
// "<slice>/<collection>/<id>" per record, write, photo and draft.
import { RECORD_COLLECTIONS } from '../records/recordsSlice';
import { syncSlice } from '../sync/syncSlice';

// In the order of saving: an entry never refers to one that is saved after it.
export const PERSISTED_COLLECTIONS = [
  ...RECORD_COLLECTIONS.map(collection => ['records', collection]),
  ['device', 'notices'],
  ['queue', 'photos'],
  ['queue', 'writes'],
  ['templateDrafts', 'byId'],
  ['device', 'camera'],
  ['device', 'form'],
  ['device', 'runningExaminations'],
  ['device', 'settings'],
  ['device', 'techRequestDrafts'],
];

/** Lists the entries to write and the keys to remove so that storage holds `state`. */
export function diffStates(savedState, state, storedKeys) {
  const changedEntries = [];
  const removedKeys = [];
  for (const [slice, collection] of PERSISTED_COLLECTIONS) {
    const savedValues = savedState[slice][collection];
    const values = state[slice][collection];
    if (values !== savedValues) {
      const prefix = `${slice}/${collection}/`;
      const changedIds = Object.keys(values).filter(
        id => values[id] && values[id] !== savedValues[id],
      );
      changedEntries.push(...changedIds.map(id => [prefix + id, values[id]]));
      removedKeys.push(
        ...storedKeys.filter(key => key.startsWith(prefix) && !values[key.slice(prefix.length)]),
      );
    }
  }
  if (state.account !== savedState.account) {
    changedEntries.push(['account', state.account]);
  }
  return { changedEntries, removedKeys };
}

/** Builds the store's initial state from stored entries in the current format. */
export function restoreState({ account, checkpoint, ...entries }) {
  const state = {
    account,
    sync: { ...syncSlice.getInitialState(), ...(checkpoint && { checkpoint }) },
  };
  for (const [slice, collection] of PERSISTED_COLLECTIONS) {
    state[slice] = { ...state[slice], [collection]: {} };
  }
  for (const [key, value] of Object.entries(entries)) {
    const [slice, collection, id] = key.split('/');
    state[slice][collection][id] = value;
  }
  // Writes are sent even when storage is full, so any stored write may have reached the server.
  for (const write of Object.values(state.queue.writes)) {
    write.state = write.state === 'unsent' ? 'sent' : write.state;
  }
  return state;
}
