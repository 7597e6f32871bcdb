import { createSlice } from '@reduxjs/toolkit';

export const templateDraftsSlice = createSlice({
  name: 'templateDrafts',
  initialState: { byId: {} },
  reducers: {
    storeTemplateDraft(state, { payload: draft }) {
      state.byId[draft.id] = draft;
    },
    discardTemplateDraft(state, { payload: templateId }) {
      delete state.byId[templateId];
    },
  },
  selectors: {
    selectTemplateDrafts: state => state.byId,
  },
});

export const { discardTemplateDraft, storeTemplateDraft } = templateDraftsSlice.actions;
export const { selectTemplateDrafts } = templateDraftsSlice.selectors;
