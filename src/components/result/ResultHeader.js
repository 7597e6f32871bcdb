import { FORM_TYPES } from '../../domain/formTypes';
import { formatTaskLabel } from '../../utils/formatText';
import { StackHeader } from '../ui';

export function ResultHeader({ task, action }) {
  return (
    <StackHeader
      title={task.templateName}
      subtitle={formatTaskLabel(task) || FORM_TYPES[task.type].label}
      action={action}
    />
  );
}
