import { useDispatch, useStore } from 'react-redux';

import { computeProgress, getPassThreshold } from '../../domain/scoring';
import { useOpenSheet } from '../../hooks/contexts';
import { finishExamination } from '../../store/tasks/examinationThunks';
import { selectTask } from '../../store/tasks/taskSelectors';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { StorageAlert } from '../sync/StorageAlert';
import { FormItemList } from '../taskForm/FormItemList';
import { TaskItem } from '../taskForm/TaskItem';
import { TaskProgress } from '../taskForm/TaskProgress';
import { TaskSectionHeading } from '../taskForm/TaskSectionHeading';
import { AppButton, ConfirmSheet, ScreenLayout, StackHeader } from '../ui';
import { ExaminationTimer } from './ExaminationTimer';

export function ExaminationForm({ task, template }) {
  const store = useStore();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { items, timeLimitMin } = template;

  function confirmFinish() {
    const missingCount =
      items.length -
      computeProgress(items, selectTask(store.getState(), task.id).answers).answeredCount;
    const warning =
      missingCount > 0
        ? `${formatCount(missingCount, 'question has', 'questions have')} no valid answer and will earn nothing. `
        : '';
    openSheet(ConfirmSheet, {
      title: 'Finish the test?',
      message: `${warning}You cannot change your answers afterwards.`,
      cancelLabel: 'Keep going',
      confirmLabel: 'Finish',
      onConfirm: () => dispatch(finishExamination(task.id)),
    });
  }

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={task.templateName}
          subtitle={joinDetails(task.label, `Pass mark ${getPassThreshold(template)}%`)}
          action={
            task.isOpen &&
            timeLimitMin && <ExaminationTimer taskId={task.id} timeLimitMin={timeLimitMin} />
          }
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
