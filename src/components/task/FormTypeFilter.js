import { FORM_TYPES } from '../../domain/formTypes';
import { ChipRow, FilterChip } from '../ui';

/** A null `value` selects all of `types`. */
export function FormTypeFilter({ types, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="Form type">
      <FilterChip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {types.map(type => (
        <FilterChip
          key={type}
          label={FORM_TYPES[type].pluralLabel}
          isSelected={value === type}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
