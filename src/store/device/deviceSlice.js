// State that belongs to this phone and is never sent.
import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isPhotoAccessDenied: false, runningExaminations: {}, techRequestDrafts: {} },
  reducers: {
    setPhotoAccessDenied(state, { payload: isDenied }) {
      state.isPhotoAccessDenied = isDenied;
    },
    addRunningExamination(state, { payload: taskId }) {
      state.runningExaminations[taskId] = true;
    },
    removeRunningExamination(state, { payload: taskId }) {
      delete state.runningExaminations[taskId];
    },
    storeTechRequestDraft(state, { payload: { key, values } }) {
      state.techRequestDrafts[key] = values;
    },
    discardTechRequestDraft(state, { payload: key }) {
      delete state.techRequestDrafts[key];
    },
  },
  selectors: {
    selectIsPhotoAccessDenied: state => state.isPhotoAccessDenied,
    selectTechRequestDrafts: state => state.techRequestDrafts,
    selectRunningExaminations: state => state.runningExaminations,
  },
});

export const {
  addRunningExamination,
  discardTechRequestDraft,
  removeRunningExamination,
  setPhotoAccessDenied,
  storeTechRequestDraft,
} = deviceSlice.actions;
export const { selectIsPhotoAccessDenied, selectTechRequestDrafts, selectRunningExaminations } =
  deviceSlice.selectors;
