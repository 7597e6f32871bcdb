import { useDispatch, useStore } from 'react-redux';

import { getAnsweredItems } from '../../domain/answers';
import { getExpiryTime } from '../../domain/examinations';
import { getPassThreshold } from '../../domain/scoring';
import { useOpenSheet } from '../../hooks/contexts';
import { finishTest } from '../../store/examinationThunks';
import { selectTask } from '../../store/taskSelectors';
import { formatCount } from '../../utils/formatNumbers';
import { formatTaskTitle } from '../../utils/formatText';
import { StorageAlert } from '../sync/StorageAlert';
import { FormItemList } from '../task/FormItemList';
import { TaskItem } from '../task/TaskItem';
import { TaskProgress } from '../task/TaskProgress';
import { TaskSectionHeading } from '../task/TaskSectionHeading';
import { AppButton, ConfirmSheet, ScreenLayout, StackHeader } from '../ui';
import { TestTimer } from './TestTimer';

export function TestForm({ task, template }) {
  const store = useStore();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { items, timeLimitMin } = template;
  const expiryTime = getExpiryTime(task, template);

  function confirmFinish() {
    const missingCount =
      items.length - getAnsweredItems(items, selectTask(store.getState(), task.id).answers).length;
    const warning =
      missingCount > 0
        ? `${formatCount(missingCount, 'question has', 'questions have')} no valid answer and will earn nothing. `
        : '';
    openSheet(ConfirmSheet, {
      title: 'Finish the test?',
      message: `${warning}You cannot change your answers afterwards.`,
      cancelLabel: 'Keep going',
      confirmLabel: 'Finish',
      onConfirm: () => dispatch(finishTest(task.id)),
    });
  }

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={formatTaskTitle(task)}
          subtitle={`Pass mark ${getPassThreshold(template)}%`}
          action={expiryTime && <TestTimer expiryTime={expiryTime} timeLimitMin={timeLimitMin} />}
        />
      }
      toolbar={<TaskProgress taskId={task.id} items={items} />}
      footer={
        <>
          <StorageAlert />
          <AppButton label="Finish test" onPress={confirmFinish} />
        </>
      }>
      <FormItemList
        items={items}
        renderHeading={section => <TaskSectionHeading taskId={task.id} section={section} />}
        renderItem={item => <TaskItem taskId={task.id} item={item} />}
      />
    </ScreenLayout>
  );
}
