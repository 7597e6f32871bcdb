import { FORM_TYPES } from '../../domain/formTypes';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { FormTypeTile } from '../taskList/FormTypeTile';
import { IconTile } from '../ui';

export const EVIDENCE_OPTIONS = [
  { value: 'none', label: 'Nothing' },
  { value: 'comment', label: 'A comment' },
  { value: 'photo', label: 'A photo' },
];

export const FORM_TYPE_OPTIONS = Object.entries(FORM_TYPES).map(([value, formType]) => ({
  value,
  label: formType.label,
  subtitle: formType.description,
  leading: <IconTile icon={formType.icon} color={formType.color} />,
}));

export function describeTemplate({ type, items }) {
  return joinDetails(FORM_TYPES[type].label, formatCount(items.length, 'item'));
}

export function convertToTemplateOption(template) {
  return {
    value: template.id,
    label: template.name,
    subtitle: describeTemplate(template),
    leading: <FormTypeTile type={template.type} />,
  };
}
