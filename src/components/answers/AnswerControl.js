import { getInvalidText, hasValidValue } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { canFailOnAnswer, offersNotApplicable } from '../../domain/items';
import { scoreItem } from '../../domain/itemScoring';
import { pickChangedFields } from '../../utils/collections';
import { AnswerButton } from './AnswerButton';
import { ChoiceControl } from './ChoiceControl';
import { DateTimeControl } from './DateTimeControl';
import { NumberControl } from './NumberControl';
import { PhotoControl } from './PhotoControl';
import { RatingControl } from './RatingControl';
import { SignatureControl } from './SignatureControl';
import { SumControl } from './SumControl';
import { TextControl } from './TextControl';
import { YesNoControl } from './YesNoControl';

const CONTROLS = {
  yesNo: YesNoControl,
  rating: RatingControl,
  decimal: NumberControl,
  text: TextControl,
  option: ChoiceControl,
  photos: PhotoControl,
  instant: DateTimeControl,
  signature: SignatureControl,
  sum: SumControl,
};

function getAnswerColor(item, answer) {
  if (!canFailOnAnswer(item) || !hasValidValue(item, answer)) {
    return 'primary';
  }
  return scoreItem(item, answer).failed ? 'error' : 'success';
}

/** The control for an item's kind. `onChange` receives the answer fields that changed. */
export function AnswerControl({ item, answer, showsVerdict = true, onChange, ...controlProps }) {
  const { valueType, hasNotApplicableOption } = getItemKind(item);
  const Control = CONTROLS[valueType];
  const { notApplicable } = answer;

  function changeValue(value, unparsedText = null) {
    onChange({
      value,
      ...pickChangedFields(answer, { unparsedText }),
      // Sent even if unchanged, to replace an earlier N/A from a phone that has not synced yet.
      ...(item.allowNotApplicable && { notApplicable: false }),
    });
  }

  if (notApplicable && !hasNotApplicableOption) {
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
      answer={answer}
      value={notApplicable ? null : answer.value}
      invalidText={getInvalidText(answer)}
      color={showsVerdict ? getAnswerColor(item, answer) : 'primary'}
      notApplicableButton={
        offersNotApplicable(item) && (
          <AnswerButton
            label="N/A"
            color="neutral"
            isSelected={notApplicable}
            onPress={() => onChange({ notApplicable: true })}
          />
        )
      }
      onChange={changeValue}
      {...controlProps}
    />
  );
}
