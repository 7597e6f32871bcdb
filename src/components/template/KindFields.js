import { DetailText, FormField, SegmentedInput } from '../ui';
import { ChoiceFields } from './ChoiceFields';
import { NEUTRAL_OPTION } from './itemFormValues';
import { RangeFields } from './RangeFields';
import { SumFields } from './SumFields';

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
      options={
        needsKey
          ? PASSING_OPTIONS
          : [...PASSING_OPTIONS, { value: NEUTRAL_OPTION, label: 'Either' }]
      }
    />
  );
}

const FIELDS_BY_VALUE_TYPE = {
  yesNo: PassingAnswerField,
  option: ChoiceFields,
  decimal: RangeFields,
  sum: SumFields,
};

/** The fields of the item sheet that depend on the item's kind. */
export function KindFields({ control, itemKind, formType, earlierItems }) {
  if (itemKind.isGraded && itemKind.canHavePoints) {
    return (
      <DetailText>
        The reviewer awards the points for this kind of answer. With 0 points there is nothing to
        grade.
      </DetailText>
    );
  }
  const Fields = FIELDS_BY_VALUE_TYPE[itemKind.valueType];
  return Fields ? (
    <Fields
      control={control}
      needsKey={formType.isExamination}
      isMoney={itemKind.isMoney}
      allowsSeveral={itemKind.allowsSeveralOptions}
      earlierItems={earlierItems}
    />
  ) : null;
}
