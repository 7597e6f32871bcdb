import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAdapters, useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { submitTask } from '../../store/tasks/taskThunks';
import { spacing } from '../../theme';
import { showMessage } from '../../utils/showMessage';
import { StorageAlert } from '../sync/StorageAlert';
import { AppButton } from '../ui';
import { CancellationAlert } from './CancellationAlert';

export function TaskFormFooter({ task, onBlocked }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { saveState, requestSync } = useRuntime();

  const draftSave = useAsyncAction(async () => {
    if (await saveState()) {
      showMessage('Draft saved');
      navigation.goBack();
    }
  });

  function submitAnswers() {
    const invalidItemIds = dispatch(submitTask(task.id));
    if (invalidItemIds.length > 0) {
      onBlocked(invalidItemIds);
    } else {
      haptics.playTap();
    }
    saveState().then(requestSync);
  }

  return (
    <>
      <StorageAlert />
      <CancellationAlert task={task} canSubmit />
      <View style={styles.buttons}>
        <View style={styles.draftButton}>
          <AppButton label="Save draft" variant="quiet" onPress={draftSave.run} />
        </View>
        <View style={styles.submitButton}>
          <AppButton label="Submit" onPress={submitAnswers} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  draftButton: { minWidth: 108 },
  submitButton: { flex: 1 },
});
