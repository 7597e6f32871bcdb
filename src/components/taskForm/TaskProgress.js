import { useSelector } from 'react-redux';

import { selectTask } from '../../store/tasks/taskSelectors';
import { FormProgress } from './FormProgress';

export function TaskProgress({ taskId, ...progressProps }) {
  const answers = useSelector(state => selectTask(state, taskId)?.answers);
  return <FormProgress answers={answers ?? []} {...progressProps} />;
}
