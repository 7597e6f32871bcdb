import { StyleSheet, View } from 'react-native';

import { hasText } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import limits from '../../domain/limits.json';
import { hasDuplicateOptions } from '../../domain/templateValidation';
import { FormField, IconAction, InlineGroup, InputBox, LabelledControl, LinkButton } from '../ui';
import { BLANK_CHOICE } from './itemFormValues';

const MIN_CHOICE_COUNT = 2;

function validateChoices(choices, values) {
  const options = choices.map(({ text }) => text).filter(hasText);
  if (options.length < MIN_CHOICE_COUNT) {
    return 'Enter at least two options.';
  }
  if (hasDuplicateOptions(options)) {
    return 'Two options are the same.';
  }
  if (
    !getItemKind(values).allowsSeveralOptions &&
    choices.filter(({ isCorrect }) => isCorrect).length > 1
  ) {
    return 'Tick only one option.';
  }
  return (
    choices.every(({ text, isCorrect }) => hasText(text) || !isCorrect) ||
    'The correct option is empty.'
  );
}

function ChoiceList({ value: choices, allowsSeveral, hint, error, onChange }) {
  const changeText = (index, text) =>
    onChange(
      choices.map((choice, otherIndex) => (otherIndex === index ? { ...choice, text } : choice)),
    );
  const toggleCorrect = index =>
    onChange(
      choices.map((choice, otherIndex) => ({
        ...choice,
        isCorrect: otherIndex === index ? !choice.isCorrect : allowsSeveral && choice.isCorrect,
      })),
    );
  const removeChoice = index => onChange(choices.filter((_, otherIndex) => otherIndex !== index));

  return (
    <LabelledControl label="Options" hint={hint} error={error}>
      {choices.map(({ text, isCorrect }, index) => (
        <View key={index} style={styles.choice}>
          <IconAction
            role="checkbox"
            aria-checked={isCorrect}
            label={`Option ${index + 1} is correct`}
            icon={isCorrect ? 'check-circle' : 'circle-outline'}
            color={isCorrect ? 'success' : 'textMuted'}
            onPress={() => toggleCorrect(index)}
          />
          <View style={styles.input}>
            <InputBox
              label={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              value={text}
              maxLength={limits.MAX_NAME_LENGTH}
              trailing={
                choices.length > MIN_CHOICE_COUNT && (
                  <IconAction
                    icon="close"
                    size={18}
                    label={`Remove option ${index + 1}`}
                    onPress={() => removeChoice(index)}
                  />
                )
              }
              onChangeText={newText => changeText(index, newText)}
            />
          </View>
        </View>
      ))}
      {choices.length < limits.MAX_OPTION_COUNT && (
        <InlineGroup>
          <LinkButton
            icon="plus"
            label="Add option"
            onPress={() => onChange([...choices, BLANK_CHOICE])}
          />
        </InlineGroup>
      )}
    </LabelledControl>
  );
}

export function ChoiceFields({ control, needsKey, allowsSeveral }) {
  return (
    <FormField
      component={ChoiceList}
      control={control}
      name="choices"
      allowsSeveral={allowsSeveral}
      hint={`Tick ${allowsSeveral ? 'every' : 'the'} correct option.${needsKey ? '' : ' With none ticked, the item is not scored.'}`}
      rules={{ validate: validateChoices }}
    />
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
});
