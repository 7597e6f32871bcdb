import { hasValidValue } from '../../domain/answers';
import { canFailOnAnswer } from '../../domain/items';
import { scoreItem } from '../../domain/scoring';
import { AnswerButton } from './AnswerButton';
import { ChoiceControl } from './ChoiceControl';
import { DateTimeControl } from './DateTimeControl';
import { NumberControl } from './NumberControl';
import { PhotoControl } from './PhotoControl';
import { RatingControl } from './RatingControl';
import { TextControl } from './TextControl';
import { YesNoControl } from './YesNoControl';

const CONTROLS = {
  yesno: YesNoControl,
  score5: RatingControl,
  number: NumberControl,
  money: NumberControl,
  text: TextControl,
  choice: ChoiceControl,
  photo: PhotoControl,
  datetime: DateTimeControl,
};

function getVerdictColor(item, answer) {
  if (!canFailOnAnswer(item) || !hasValidValue(item, answer)) {
    return 'primary';
  }
  return scoreItem(item, answer).failed ? 'error' : 'success';
}

/** The control for an item's kind. `onChange` receives the answer fields that changed. */
export function AnswerControl({ item, answer, showsVerdict = true, onChange, ...controlProps }) {
  const Control = CONTROLS[item.kind];
  const { notApplicable } = answer;

  if (notApplicable && item.kind !== 'yesno') {
    return (
      <AnswerButton
        role="checkbox"
        label="Not applicable"
        color="neutral"
        isSelected
        onPress={() => onChange({ notApplicable: false })}
      />
    );
  }
  return (
    // The key resets a control's state when the list recycles it for another item.
    <Control
      key={item.id}
      item={item}
      value={notApplicable ? null : answer.value}
      color={showsVerdict ? getVerdictColor(item, answer) : 'primary'}
      notApplicableButton={
        item.allowNotApplicable && (
          <AnswerButton
            label="N/A"
            color="neutral"
            isSelected={notApplicable}
            onPress={() => onChange({ notApplicable: true })}
          />
        )
      }
      onChange={value => onChange(notApplicable ? { value, notApplicable: false } : { value })}
      {...controlProps}
    />
  );
}
