import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NUMBER_MESSAGES } from '../../config/errorMessages';
import { hasText, hasValidValue } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { convertToAnswerFields, normaliseNumberText, parseDecimal } from '../../domain/numbers';
import { spacing } from '../../theme';
import { formatRange } from '../../utils/formatAnswers';
import { DECIMAL_SEPARATOR, formatEditableDecimal } from '../../utils/formatNumbers';
import { AppIcon, DetailText, InlineGroup, LabelledControl, StatusLabel } from '../ui';
import { DecimalInput } from './DecimalInput';
import { useNextReadingKey } from './readingFocus';

const VERDICT_ICONS = { success: 'check-circle', error: 'alert-circle' };
const INCOMPLETE_PATTERN = /^[-+]?[.,]?$/;
// A longer unit stands with the range or below the input, where it takes no room from the digits.
const MAX_INLINE_UNIT_LENGTH = 3;

export function NumberControl({ item, value, invalidText, color, hasError, onChange, onBlur }) {
  const parseOptions = { decimalSeparator: DECIMAL_SEPARATOR, isMoney: getItemKind(item).isMoney };
  // Shown until the input loses focus, so that "12,5" is not reformatted to "12.50" during typing.
  const [typedText, setTypedText] = useState(null);
  const isTyping =
    typedText !== null && convertToAnswerFields(typedText, parseOptions).value === value;
  const storedText = hasValidValue(item, { value }) ? formatEditableDecimal(value) : invalidText;
  const text = isTyping ? typedText : storedText;
  const isIncomplete =
    !hasText(text) || (isTyping && !hasError && INCOMPLETE_PATTERN.test(normaliseNumberText(text)));
  const errorCode = isIncomplete ? undefined : parseDecimal(text, parseOptions).error;

  const isUnitInline = item.unit.length <= MAX_INLINE_UNIT_LENGTH;
  const nextKeyProps = useNextReadingKey(item.id);

  function handleText(newText) {
    setTypedText(newText);
    const fields = convertToAnswerFields(newText, parseOptions);
    onChange(fields.value, fields.unparsedText);
  }

  function handleBlur() {
    setTypedText(null);
    onBlur?.();
  }

  return (
    <LabelledControl error={NUMBER_MESSAGES[errorCode]}>
      <DecimalInput
        label={item.text}
        placeholder={parseOptions.isMoney ? 'Amount' : 'Number'}
        value={text}
        hasError={Boolean(errorCode)}
        onChangeText={handleText}
        onBlur={handleBlur}
        canBeNegative={item.min === null || Number(item.min) < 0}
        style={styles.input}
        {...nextKeyProps}
        trailing={
          <InlineGroup style={styles.trailing}>
            {isUnitInline && <DetailText maxFontSizeMultiplier={1.2}>{item.unit}</DetailText>}
            {VERDICT_ICONS[color] && (
              <AppIcon name={VERDICT_ICONS[color]} color={color} size={20} />
            )}
          </InlineGroup>
        }
      />
      {!isUnitInline && !formatRange(item) && <DetailText>{item.unit}</DetailText>}
      {color === 'error' && <StatusLabel label="Out of range" color="error" />}
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: spacing.xs },
  trailing: { columnGap: spacing.xs, paddingRight: spacing.sm },
});
