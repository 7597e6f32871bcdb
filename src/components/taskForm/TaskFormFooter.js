import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { groupHomeTasks } from '../../domain/homeTabs';
import { useAdapters, useOpenSheet, useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useNow';
import { selectTask } from '../../store/tasks/taskSelectors';
import { submitTask } from '../../store/tasks/taskThunks';
import { spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/formatDates';
import { showMessage } from '../../utils/showMessage';
import { StorageAlert } from '../sync/StorageAlert';
import { AppButton, ConfirmSheet } from '../ui';
import { CancellationAlert } from './CancellationAlert';

export function TaskFormFooter({ task, onBlocked }) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { haptics } = useAdapters();
  const getTime = useClock();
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

  function handleSubmit() {
    const isUpcoming =
      groupHomeTasks([selectTask(store.getState(), task.id)], getTime()).upcoming.length > 0;
    if (!isUpcoming || task.freq !== 'daily') {
      submitAnswers();
      return;
    }
    openSheet(ConfirmSheet, {
      title: 'Submit it early?',
      message: `This is the daily task for ${formatRelativeDay(task.dueAt, getTime())}. If you submit it now, you will not get another one for that day.`,
      confirmLabel: 'Submit now',
      onConfirm: submitAnswers,
    });
  }

  return (
    <>
      <StorageAlert />
      <CancellationAlert task={task} />
      <View style={styles.buttons}>
        <View style={styles.draftButton}>
          <AppButton label="Save draft" variant="quiet" onPress={draftSave.run} />
        </View>
        <View style={styles.submitButton}>
          <AppButton label="Submit" onPress={handleSubmit} />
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
