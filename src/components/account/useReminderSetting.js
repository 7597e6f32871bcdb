import { useDispatch, useSelector } from 'react-redux';

import { useAdapters, useOpenSheet } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectAreRemindersEnabled, setRemindersEnabled } from '../../store/device/deviceSlice';
import { showError } from '../../utils/showMessage';
import { ConfirmSheet } from '../ui';

/** `isEnabled` is undefined until the user has chosen. Turning it on asks for the permission. */
export function useReminderSetting() {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { notifications, permissions } = useAdapters();
  const isEnabled = useSelector(selectAreRemindersEnabled);

  const change = useAsyncAction(async isRequested => {
    const isAllowed = isRequested && (await notifications.requestAccess());
    dispatch(setRemindersEnabled(isAllowed));
    if (isRequested && !isAllowed) {
      openSheet(ConfirmSheet, {
        title: 'Notifications are off',
        message: 'Allow notifications for Tickwell in Settings, then turn on Reminders in Profile.',
        confirmLabel: 'Open Settings',
        onConfirm: permissions.openAppSettings,
      });
    }
  }, showError);

  return { isEnabled, setEnabled: change.run };
}
