import { FORM_TYPES } from '../../domain/formTypes';
import { StackHeader } from '../ui';

export function ResultHeader({ task, action }) {
  return (
    <StackHeader
      title={task.templateName}
      subtitle={task.label || FORM_TYPES[task.type].label}
      action={action}
    />
  );
}
