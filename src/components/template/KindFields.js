import { DetailText, FormField, SegmentedInput } from '../ui';
import { ChoiceFields } from './ChoiceFields';
import { RangeFields } from './RangeFields';

const PASSING_OPTIONS = [
  { value: 0, label: 'Yes' },
  { value: 1, label: 'No' },
];

function PassingAnswerField({ control, needsKey }) {
  return (
    <FormField
      component={SegmentedInput}
      control={control}
      name="passingOption"
      label={needsKey ? 'Correct answer' : 'Passing answer'}
      options={PASSING_OPTIONS}
    />
  );
}

const FIELDS_BY_VALUE_TYPE = {
  yesNo: PassingAnswerField,
  option: ChoiceFields,
  decimal: RangeFields,
};

/** The fields of the item sheet that depend on the item's kind. */
export function KindFields({ control, itemKind, formType }) {
  if (itemKind.isGraded) {
    return (
      <DetailText>
        The reviewer awards the points for this kind of answer. With 0 points there is nothing to
        grade.
      </DetailText>
    );
  }
  const Fields = FIELDS_BY_VALUE_TYPE[itemKind.valueType];
  return Fields ? (
    <Fields control={control} needsKey={formType.isExamination} isMoney={itemKind.isMoney} />
  ) : null;
}
