import { FORM_TYPES } from '../../domain/formTypes';
import { formatTaskTitle, joinDetails } from '../../utils/formatText';
import { StackHeader } from '../ui';

export function ResultHeader({ task, action }) {
  return (
    <StackHeader
      title={formatTaskTitle(task)}
      subtitle={joinDetails(FORM_TYPES[task.type].label, `Version ${task.templateVersion}`)}
      action={action}
    />
  );
}
