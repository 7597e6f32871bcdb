import { createSlice } from '@reduxjs/toolkit';

// staleIds are the records to evict once the pull is complete and they have no queued work.
const INITIAL_CHECKPOINT = {
  cursor: '',
  role: null,
  staleIds: [],
  clockOffsetMs: 0,
  syncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    checkpoint: INITIAL_CHECKPOINT,
    // The error code of the last sync, or null if it succeeded.
    errorCode: null,
    hasStorageError: false,
    hasUploadError: false,
    // Increases whenever data loaded through serverApi may have become stale.
    invalidationCount: 0,
  },
  reducers: {
    updateCheckpoint(state, { payload: fields }) {
      if (fields.cursor && fields.cursor !== state.checkpoint.cursor) {
        state.invalidationCount += 1;
      }
      Object.assign(state.checkpoint, fields);
    },
    resetCheckpoint(state) {
      state.checkpoint = { ...INITIAL_CHECKPOINT, clockOffsetMs: state.checkpoint.clockOffsetMs };
    },
    setSyncError(state, { payload: errorCode }) {
      if (state.errorCode && !errorCode) {
        state.invalidationCount += 1;
      }
      state.errorCode = errorCode;
    },
    setStorageError(state, { payload: hasStorageError }) {
      state.hasStorageError = hasStorageError;
    },
    setUploadError(state, { payload: hasUploadError }) {
      state.hasUploadError = hasUploadError;
    },
    invalidateQueries(state) {
      state.invalidationCount += 1;
    },
  },
  selectors: {
    selectCheckpoint: state => state.checkpoint,
    selectSyncedAt: state => state.checkpoint.syncedAt,
    selectHasSynced: state => state.checkpoint.syncedAt !== null,
    selectSyncErrorCode: state => state.errorCode,
    selectIsOffline: state => state.errorCode === 'network_error',
    selectIsUpdateRequired: state => state.errorCode === 'update_required',
    selectHasStorageError: state => state.hasStorageError,
    selectInvalidationCount: state => state.invalidationCount,
  },
});

export const {
  invalidateQueries,
  resetCheckpoint,
  setStorageError,
  setSyncError,
  setUploadError,
  updateCheckpoint,
} = syncSlice.actions;

export const {
  selectCheckpoint,
  selectHasStorageError,
  selectHasSynced,
  selectInvalidationCount,
  selectIsOffline,
  selectIsUpdateRequired,
  selectSyncedAt,
  selectSyncErrorCode,
} = syncSlice.selectors;

/** The device clock, corrected by its offset from the server's at the last pull. */
export function getCorrectedTime(state) {
  return new Date(Date.now() + selectCheckpoint(state).clockOffsetMs);
}
