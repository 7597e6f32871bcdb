import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useOpenSheet } from '../../hooks/contexts';
import { DiscardSheet } from './DiscardSheet';

/** Asks before the user leaves a screen whose form has unsaved edits. */
export function DiscardGuard({ isDirty, onDiscard }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  usePreventRemove(isDirty, ({ data }) =>
    openSheet(DiscardSheet, {
      onConfirm: () => {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    }),
  );
  return null;
}
