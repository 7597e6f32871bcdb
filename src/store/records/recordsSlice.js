// The server's records exactly as it last sent them. Local edits live in the queue.
import { createSlice } from '@reduxjs/toolkit';

import { listAddedPhotoIds } from '../../domain/changes';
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
    storeRecord(state, { payload: { collection, record, key = record.id } }) {
      state[collection][key] = record;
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
        for (const { write, record, error } of results) {
          const records = state[RECORD_TYPES[write.type].collection];
          if (record) {
            records[record.id] = record;
          } else if (!error) {
            // The user can no longer read the record, but still uploads the write's photos.
            records[write.recordId]?.photoIds?.push(...listAddedPhotoIds(write.body));
          }
        }
      }),
});

export const { removeRecords, storeRecord } = recordsSlice.actions;
