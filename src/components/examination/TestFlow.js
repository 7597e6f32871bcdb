import { useSelector } from 'react-redux';

import { selectRunningTests } from '../../store/deviceSlice';
import { TestForm } from './TestForm';
import { TestStartView } from './TestStartView';

export function TestFlow({ task, template }) {
  const isRunning = useSelector(state => task.id in selectRunningTests(state));
  return isRunning || !task.isOpen ? (
    <TestForm task={task} template={template} />
  ) : (
    <TestStartView task={task} template={template} />
  );
}
