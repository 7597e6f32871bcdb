// State that belongs to this phone and is never sent.
import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isPhotoAccessDenied: false, runningTests: {}, requestDrafts: {} },
  reducers: {
    setPhotoAccessDenied(state, { payload: isDenied }) {
      state.isPhotoAccessDenied = isDenied;
    },
    addRunningTest(state, { payload: taskId }) {
      state.runningTests[taskId] = true;
    },
    removeRunningTest(state, { payload: taskId }) {
      delete state.runningTests[taskId];
    },
    storeRequestDraft(state, { payload: { key, values } }) {
      state.requestDrafts[key] = values;
    },
    discardRequestDraft(state, { payload: key }) {
      delete state.requestDrafts[key];
    },
  },
  selectors: {
    selectIsPhotoAccessDenied: state => state.isPhotoAccessDenied,
    selectRequestDrafts: state => state.requestDrafts,
    selectRunningTests: state => state.runningTests,
  },
});

export const {
  addRunningTest,
  discardRequestDraft,
  removeRunningTest,
  setPhotoAccessDenied,
  storeRequestDraft,
} = deviceSlice.actions;
export const { selectIsPhotoAccessDenied, selectRequestDrafts, selectRunningTests } =
  deviceSlice.selectors;
