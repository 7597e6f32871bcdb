import { createSlice } from '@reduxjs/toolkit';

import { storePulledPage } from '../sync/syncActions';

/** @import { CurrentUser, Organisation } from '../../domain/types' */

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null, organisation: null },
  reducers: {
    markPasswordChanged(state) {
      state.user.passwordChangeRequired = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(storePulledPage, (state, { payload }) => {
      // Assigning field by field keeps the objects' identity when nothing has changed.
      Object.assign(state.user, payload.user);
      state.organisation = Object.assign(state.organisation ?? {}, payload.organisation);
    }),
  selectors: {
    /** @returns {CurrentUser} */
    selectCurrentUser: state => state.user,
    /** @returns {Organisation | null} */
    selectOrganisation: state => state.organisation,
  },
});

export const { markPasswordChanged } = accountSlice.actions;
export const { selectCurrentUser, selectOrganisation } = accountSlice.selectors;
