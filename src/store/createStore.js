import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountSlice } from './account/accountSlice';
import { serverApi } from './api/serverApi';
import { deviceSlice } from './device/deviceSlice';
import { queueSlice } from './queue/queueSlice';
import { recordsSlice } from './records/recordsSlice';
import { syncSlice } from './sync/syncSlice';
import { templateDraftsSlice } from './templates/templateDraftsSlice';

const reducer = combineSlices(
  accountSlice,
  deviceSlice,
  queueSlice,
  recordsSlice,
  syncSlice,
  templateDraftsSlice,
  serverApi,
);

/** Creates one user's store. Thunks and endpoints get {client, adapters} as their extra argument. */
export function createStore({ client, adapters, preloadedState }) {
  return configureStore({
    reducer,
    preloadedState,
    devTools: __DEV__,
    // The two checks traverse every cached record on every keystroke.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { client, adapters } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
}

/** Calls `listener(value)` whenever `select(state)` changes, and returns the unsubscribe function. */
export function watchSelector(store, select, listener) {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
