import { useWatch } from 'react-hook-form';

import { EMPTY_ANSWER } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { buildDefaultCondition, canHaveFollowUp, isConditionValid } from '../../domain/references';
import { toggleElement } from '../../utils/collections';
import { formatAnswer } from '../../utils/formatAnswers';
import {
  AppText,
  FormField,
  InlineGroup,
  LabelledControl,
  ListSection,
  OptionChip,
  PaddedRow,
  PickerRow,
} from '../ui';

function ConditionPicker({ value: condition, sources, error, onChange }) {
  const source = sources.find(({ id }) => id === condition?.itemId);
  const sourceOptions = [
    { value: null, label: 'Always' },
    ...sources.map(({ id, text }) => ({ value: id, label: `After “${text}”` })),
  ];
  const selectSource = sourceId =>
    onChange(sourceId && buildDefaultCondition(sources.find(({ id }) => id === sourceId)));

  return (
    <LabelledControl error={error}>
      <ListSection>
        <PickerRow
          title="Ask this"
          options={sourceOptions}
          value={condition?.itemId ?? null}
          onChange={selectSource}
        />
        {source && (
          <PaddedRow>
            <InlineGroup>
              <AppText>If the answer is</AppText>
              {getItemKind(source)
                .listValues(source)
                .map(value => (
                  <OptionChip
                    key={value}
                    role="checkbox"
                    label={formatAnswer(source, { ...EMPTY_ANSWER, value })}
                    isSelected={condition.values.includes(value)}
                    onPress={() =>
                      onChange({
                        ...condition,
                        values: toggleElement(condition.values, value),
                        failed: false,
                      })
                    }
                  />
                ))}
              {(condition.failed || buildDefaultCondition(source).failed) && (
                <OptionChip
                  role="checkbox"
                  label={getItemKind(source).isNumeric ? 'Out of range' : 'A failure'}
                  isSelected={condition.failed}
                  onPress={() => onChange({ ...condition, values: [], failed: true })}
                />
              )}
            </InlineGroup>
          </PaddedRow>
        )}
      </ListSection>
    </LabelledControl>
  );
}

/** The form field `visibleIf`, in words: "Ask this after …, if the answer is No". */
export function ConditionField({ control, earlierItems }) {
  const sources = earlierItems.filter(canHaveFollowUp);
  const hasCondition = Boolean(useWatch({ control, name: 'visibleIf' }));

  function validateCondition(condition) {
    const source = sources.find(({ id }) => id === condition?.itemId);
    return (
      !condition ||
      Boolean(source && isConditionValid(condition, source)) ||
      'Choose at least one answer.'
    );
  }

  return (
    (sources.length > 0 || hasCondition) && (
      <FormField
        component={ConditionPicker}
        control={control}
        name="visibleIf"
        rules={{ validate: validateCondition }}
        sources={sources}
      />
    )
  );
}
