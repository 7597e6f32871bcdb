import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';

import { getHomeGroup } from '../../domain/homeTabs';
import { useOpenSheet, useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useNow';
import { selectTask } from '../../store/tasks/taskSelectors';
import { submitTask } from '../../store/tasks/taskThunks';
import { formatRelativeDay } from '../../utils/formatDates';
import { showMessage } from '../../utils/showMessage';
import { StorageAlert } from '../sync/StorageAlert';
import { AppButton, ConfirmSheet, EqualColumns } from '../ui';
import { CancellationAlert } from './CancellationAlert';

export function TaskFormFooter({ task, onBlocked }) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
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
    }
    saveState().then(requestSync);
  }

  function handleSubmit() {
    const isUpcoming =
      getHomeGroup(selectTask(store.getState(), task.id), getTime()) === 'upcoming';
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
      <EqualColumns>
        {!task.cancelledAt && (
          <AppButton label="Save draft" variant="secondary" onPress={draftSave.run} />
        )}
        <AppButton label="Submit" onPress={handleSubmit} />
      </EqualColumns>
    </>
  );
}
