// State that belongs to this phone and is never sent.
import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    camera: {},
    form: {},
    notices: {},
    runningExaminations: {},
    settings: {},
    techRequestDrafts: {},
  },
  reducers: {
    /** Payload: "denied", "unavailable" or null. */
    setCameraError(state, { payload: error }) {
      state.camera.error = error;
    },
    /** Payload: the navigation route that waits for a photo, or null. */
    setPickerRoute(state, { payload: route }) {
      state.camera.pickerRoute = route;
    },
    /** Payload: {recordId, queuedAt, body} of a form started on demand, before its first answer. */
    setBlankForm(state, { payload: blankForm }) {
      state.form.blank = blankForm;
    },
    /** Payload: {taskId, respondent} or null. The respondent is null between two customers. */
    setSurveyMode(state, { payload: surveyMode }) {
      state.form.surveyMode = surveyMode;
    },
    /** Payload: {id, kind}, with the fields that SyncNotices needs to name the record. */
    addNotice(state, { payload: notice }) {
      state.notices[notice.id] = notice;
    },
    dismissNotice(state, { payload: id }) {
      delete state.notices[id];
    },
    setRemindersEnabled(state, { payload: isEnabled }) {
      state.settings.reminders = { isEnabled };
    },
    storeRunningExamination(state, { payload: { taskId, ...progress } }) {
      state.runningExaminations[taskId] = progress;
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
    /** Undefined until the user has chosen. */
    selectAreRemindersEnabled: state => state.settings.reminders?.isEnabled,
    selectCameraError: state => state.camera.error,
    selectIsPhotoAccessDenied: state => Boolean(state.camera.error),
    selectBlankForm: state => state.form.blank,
    selectSurveyMode: state => state.form.surveyMode,
    selectNotices: state => state.notices,
    selectPickerRoute: state => state.camera.pickerRoute,
    selectTechRequestDrafts: state => state.techRequestDrafts,
    selectRunningExaminations: state => state.runningExaminations,
  },
});

export const {
  addNotice,
  discardTechRequestDraft,
  dismissNotice,
  removeRunningExamination,
  setBlankForm,
  setCameraError,
  setPickerRoute,
  setRemindersEnabled,
  setSurveyMode,
  storeRunningExamination,
  storeTechRequestDraft,
} = deviceSlice.actions;
export const {
  selectAreRemindersEnabled,
  selectBlankForm,
  selectCameraError,
  selectIsPhotoAccessDenied,
  selectNotices,
  selectPickerRoute,
  selectSurveyMode,
  selectTechRequestDrafts,
  selectRunningExaminations,
} = deviceSlice.selectors;
