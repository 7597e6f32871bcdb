import { EqualColumns } from '../ui';
import { AnswerButton } from './AnswerButton';

const OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

export function YesNoControl({ item, value, color, notApplicableButton, onChange }) {
  return (
    <EqualColumns role="radiogroup" aria-label={item.text}>
      {OPTIONS.map(option => (
        <AnswerButton
          key={option.value}
          label={option.label}
          isSelected={value === option.value}
          color={color}
          onPress={() => onChange(option.value)}
        />
      ))}
      {notApplicableButton}
    </EqualColumns>
  );
}
