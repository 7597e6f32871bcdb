import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isPhotoAccessDenied: false },
  reducers: {
    setPhotoAccessDenied(state, { payload: isDenied }) {
      state.isPhotoAccessDenied = isDenied;
    },
  },
  selectors: {
    selectIsPhotoAccessDenied: state => state.isPhotoAccessDenied,
  },
});

export const { setPhotoAccessDenied } = deviceSlice.actions;
export const { selectIsPhotoAccessDenied } = deviceSlice.selectors;
