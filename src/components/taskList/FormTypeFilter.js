import { FORM_TYPES } from '../../domain/formTypes';
import { ChipRow, OptionChip } from '../ui';

/** A null `value` selects all of `types`. */
export function FormTypeFilter({ types, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="Form type">
      <OptionChip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {types.map(type => (
        <OptionChip
          key={type}
          label={FORM_TYPES[type].pluralLabel}
          isSelected={value === type}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
