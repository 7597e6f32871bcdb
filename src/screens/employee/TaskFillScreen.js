import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { FORM_FLOWS } from '../../components/formFlows';
import { LockedTaskView } from '../../components/taskForm/LockedTaskView';
import { MissingTaskView } from '../../components/taskForm/MissingTaskView';
import { useTaskLock } from '../../components/taskForm/useTaskLock';
import { useTaskMetadata } from '../../components/taskForm/useTaskMetadata';
import { FORM_TYPES } from '../../domain/formTypes';
import { useRuntime } from '../../hooks/contexts';
import { selectTaskTemplate } from '../../store/tasks/taskSelectors';

export function TaskFillScreen({ navigation, route }) {
  const { taskId } = route.params;
  const task = useTaskMetadata(taskId);
  const template = useSelector(state => selectTaskTemplate(state, taskId));
  const lock = useTaskLock(taskId);
  const formType = FORM_TYPES[task?.type];
  const isSubmitted = task?.isOpen === false && !formType.collectsResponses;

  const { syncUnsentWrites } = useRuntime();
  useEffect(() => syncUnsentWrites, [syncUnsentWrites]);

  // This also follows a submission from another device.
  useFocusEffect(
    useCallback(() => {
      if (isSubmitted) {
        navigation.replace('Result', { taskId });
      }
    }, [isSubmitted, navigation, taskId]),
  );

  if (!task) {
    return <MissingTaskView />;
  }
  const { Fill, Locked = LockedTaskView } = FORM_FLOWS[formType.flow];
  return lock ? (
    <Locked task={task} template={template} lock={lock} />
  ) : (
    <Fill key={taskId} task={task} template={template} />
  );
}
