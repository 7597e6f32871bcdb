import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { MissingTaskView } from '../../components/task/MissingTaskView';
import { TaskForm } from '../../components/task/TaskForm';
import { useTaskOutline } from '../../components/task/useTaskOutline';
import { selectTaskTemplate } from '../../store/taskSelectors';

export function TaskFillScreen({ navigation, route }) {
  const { taskId } = route.params;
  const task = useTaskOutline(taskId);
  const template = useSelector(state => selectTaskTemplate(state, taskId));
  const isSubmitted = task?.isOpen === false;

  // This also follows a submission from another device.
  useFocusEffect(
    useCallback(() => {
      if (isSubmitted) {
        navigation.replace('Result', { taskId });
      }
    }, [isSubmitted, navigation, taskId]),
  );

  return task ? <TaskForm task={task} template={template} /> : <MissingTaskView />;
}
