import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { FORM_FLOWS } from '../../components/formFlows';
import { MissingTaskView } from '../../components/taskForm/MissingTaskView';
import { useTaskMetadata } from '../../components/taskForm/useTaskMetadata';
import { FORM_TYPES } from '../../domain/formTypes';
import { useRuntime } from '../../hooks/contexts';
import { selectTaskTemplate } from '../../store/tasks/taskSelectors';

export function TaskFillScreen({ navigation, route }) {
  const { taskId } = route.params;
  const task = useTaskMetadata(taskId);
  const template = useSelector(state => selectTaskTemplate(state, taskId));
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
  const { Fill } = FORM_FLOWS[formType.flow];
  return <Fill task={task} template={template} />;
}
