import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useOpenSheet } from '../../hooks/contexts';
import { showSavingMessage } from '../../utils/showMessage';
import { DiscardSheet } from './DiscardSheet';

/** Asks before the user leaves a form with unsaved edits, and holds it while `submission` runs. */
export function DiscardGuard({ isDirty, submission: { isRunning, isSaved, error }, onDiscard }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  usePreventRemove((isDirty || isRunning) && !isSaved, ({ data }) => {
    if (isRunning) {
      showSavingMessage();
      return;
    }
    openSheet(DiscardSheet, {
      saveError: error,
      onConfirm: () => {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    });
  });
  return null;
}
