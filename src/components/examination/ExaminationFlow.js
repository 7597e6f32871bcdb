import { useSelector } from 'react-redux';

import { selectRunningExaminations } from '../../store/device/deviceSlice';
import { ExaminationForm } from './ExaminationForm';
import { ExaminationStartView } from './ExaminationStartView';

export function ExaminationFlow({ task, template }) {
  const isRunning = useSelector(state => task.id in selectRunningExaminations(state));
  return isRunning || !task.isOpen ? (
    <ExaminationForm task={task} template={template} />
  ) : (
    <ExaminationStartView task={task} template={template} />
  );
}
