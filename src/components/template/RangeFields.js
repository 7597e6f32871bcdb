import { NUMBER_MESSAGES } from '../../config/errorMessages';
import { isEmptyRange } from '../../domain/items';
import limits from '../../domain/limits.json';
import { DecimalInput } from '../answers/DecimalInput';
import { EqualColumns, FormField, FormInput, LabelledControl, SwitchRow } from '../ui';
import { parseBound } from './itemFormValues';

const MIN_RULES = {
  validate: text => NUMBER_MESSAGES[parseBound(text).error] ?? true,
  deps: 'max',
};
const MAX_RULES = {
  validate: {
    number: MIN_RULES.validate,
    range: (text, { min }) =>
      !isEmptyRange(parseBound(min).value ?? null, parseBound(text).value ?? null) ||
      'This is below the minimum.',
  },
};

function BoundInput({ label, value, error, onChange }) {
  return (
    <LabelledControl label={label} error={error}>
      <DecimalInput
        label={label}
        placeholder="None"
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
      />
    </LabelledControl>
  );
}

function TotalledSwitch({ value, isMoney = false, onChange }) {
  return (
    <SwitchRow
      label="Add it up in reports"
      hint="On for takings or pieces made, off for a float or a temperature."
      value={value ?? isMoney}
      onChange={onChange}
    />
  );
}

export function RangeFields({ control, isMoney, needsKey }) {
  return (
    <>
      <EqualColumns>
        <FormField
          component={BoundInput}
          control={control}
          name="min"
          label="Minimum"
          rules={MIN_RULES}
        />
        <FormField
          component={BoundInput}
          control={control}
          name="max"
          label="Maximum"
          rules={MAX_RULES}
        />
      </EqualColumns>
      <FormInput
        control={control}
        name="unit"
        label={isMoney ? 'Currency' : 'Unit'}
        placeholder={isMoney ? 'For example, EUR' : 'For example, °C'}
        maxLength={limits.MAX_UNIT_LENGTH}
        autoCapitalize="none"
      />
      {!needsKey && (
        <FormField component={TotalledSwitch} control={control} name="totalled" isMoney={isMoney} />
      )}
    </>
  );
}
