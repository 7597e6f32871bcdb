// State that belongs to this phone and is never sent.
import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { camera: {}, runningExaminations: {}, techRequestDrafts: {} },
  reducers: {
    /** Payload: "denied", "unavailable" or null. */
    setCameraError(state, { payload: error }) {
      state.camera.error = error;
    },
    /** Payload: the navigation route that waits for a photo, or null. */
    setPickerRoute(state, { payload: route }) {
      state.camera.pickerRoute = route;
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
    selectCameraError: state => state.camera.error,
    selectIsPhotoAccessDenied: state => Boolean(state.camera.error),
    selectPickerRoute: state => state.camera.pickerRoute,
    selectTechRequestDrafts: state => state.techRequestDrafts,
    selectRunningExaminations: state => state.runningExaminations,
  },
});

export const {
  addRunningExamination,
  discardTechRequestDraft,
  removeRunningExamination,
  setCameraError,
  setPickerRoute,
  storeTechRequestDraft,
} = deviceSlice.actions;
export const {
  selectCameraError,
  selectIsPhotoAccessDenied,
  selectPickerRoute,
  selectTechRequestDrafts,
  selectRunningExaminations,
} = deviceSlice.selectors;
