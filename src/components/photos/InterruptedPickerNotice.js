import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { setPickerRoute } from '../../store/device/deviceSlice';
import { AppButton, AppText, BottomSheet } from '../ui';

function InterruptedPickerSheet({ onClose }) {
  return (
    <BottomSheet
      title="Add the photo again"
      onClose={onClose}
      footer={<AppButton label="OK" onPress={onClose} />}>
      <AppText color="textSecondary">
        Your phone closed Tickwell before the photo arrived. Everything else that you entered is
        here.
      </AppText>
    </BottomSheet>
  );
}

/** Explains why the app has started on this screen, if the route has `wasPickerInterrupted`. */
export function InterruptedPickerNotice() {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const wasPickerInterrupted = useRoute().params?.wasPickerInterrupted;

  useEffect(() => {
    if (wasPickerInterrupted) {
      dispatch(setPickerRoute(null));
      openSheet(InterruptedPickerSheet);
    }
  }, [dispatch, openSheet, wasPickerInterrupted]);

  return null;
}
