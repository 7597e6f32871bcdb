import { createSlice } from '@reduxjs/toolkit';

import { serverApi } from './serverApi';
import { storePulledPage } from './syncActions';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null, organisation: null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(storePulledPage, (state, { payload }) => {
        // Assigning field by field keeps the objects' identity when nothing has changed.
        Object.assign(state.user, payload.user);
        state.organisation = Object.assign(state.organisation ?? {}, payload.organisation);
      })
      .addMatcher(serverApi.endpoints.changePassword.matchFulfilled, state => {
        state.user.passwordChangeRequired = false;
      }),
  selectors: {
    selectCurrentUser: state => state.user,
    selectOrganisation: state => state.organisation,
  },
});

export const { selectCurrentUser, selectOrganisation } = accountSlice.selectors;
