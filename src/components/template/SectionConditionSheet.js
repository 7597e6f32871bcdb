import { useForm } from 'react-hook-form';

import { formatSectionName } from '../../utils/formatAnswers';
import { FormSheet } from '../ui';
import { ConditionField } from './ConditionField';

export function SectionConditionSheet({ section, earlierItems, onSave, onClose }) {
  const form = useForm({ defaultValues: { visibleIf: section.items[0].visibleIf } });
  return (
    <FormSheet
      title={`When to ask “${formatSectionName(section.name)}”`}
      form={form}
      confirmLabel="Save"
      onSubmit={({ visibleIf }) => onSave(visibleIf)}
      onClose={onClose}>
      <ConditionField control={form.control} earlierItems={earlierItems} />
    </FormSheet>
  );
}
