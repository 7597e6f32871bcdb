// The server's records exactly as it last sent them. Local edits live in the queue.
import { createSlice } from '@reduxjs/toolkit';

import { RECORD_TYPES } from '../../domain/recordTypes';
import { getVersionKey } from '../../domain/tasks';
import { storePulledPage, storePushResults } from '../sync/syncActions';

export const PULLED_COLLECTIONS = [
  'tasks',
  'shifts',
  'requests',
  'templates',
  'users',
  'departments',
];
export const RECORD_COLLECTIONS = ['templateVersions', ...PULLED_COLLECTIONS];

export const recordsSlice = createSlice({
  name: 'records',
  initialState: Object.fromEntries(RECORD_COLLECTIONS.map(collection => [collection, {}])),
  reducers: {
    storeRecord(state, { payload: { collection, record } }) {
      state[collection][record.id] = record;
    },
    removeRecords(state, { payload: keys }) {
      for (const collection of RECORD_COLLECTIONS) {
        keys.forEach(key => delete state[collection][key]);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storePulledPage, (state, { payload: page }) => {
        for (const version of page.templateVersions) {
          state.templateVersions[getVersionKey(version.templateId, version.version)] = version;
        }
        for (const collection of PULLED_COLLECTIONS) {
          for (const record of page[collection]) {
            state[collection][record.id] = record;
          }
        }
      })
      .addCase(storePushResults, (state, { payload: results }) => {
        for (const { type, record } of results) {
          if (record) {
            state[RECORD_TYPES[type].collection][record.id] = record;
          }
        }
      }),
});

export const { removeRecords, storeRecord } = recordsSlice.actions;
