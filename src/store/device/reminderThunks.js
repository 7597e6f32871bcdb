import { selectAreRemindersEnabled, setRemindersEnabled } from './deviceSlice';

/** The user can withdraw the permission in Settings at any time. */
export function refreshReminderAccess() {
  return async (dispatch, getState, { adapters }) => {
    if (selectAreRemindersEnabled(getState()) && !(await adapters.notifications.checkAccess())) {
      dispatch(setRemindersEnabled(false));
    }
  };
}
