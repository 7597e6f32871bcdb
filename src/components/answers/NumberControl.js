import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NUMBER_MESSAGES } from '../../config/errorMessages';
import { hasText, hasValidValue } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { convertToAnswerFields, parseDecimal } from '../../domain/numbers';
import { spacing } from '../../theme';
import { DECIMAL_SEPARATOR, formatEditableDecimal } from '../../utils/formatNumbers';
import { AppIcon, AppText, InlineGroup, LabelledControl, StatusLabel } from '../ui';
import { DecimalInput } from './DecimalInput';

const VERDICT_ICONS = { success: 'check-circle', error: 'alert-circle' };
const INCOMPLETE_PATTERN = /^[-−+]?[.,]?$/;

export function NumberControl({ item, value, invalidText, color, hasError, onChange, onBlur }) {
  const parseOptions = { decimalSeparator: DECIMAL_SEPARATOR, isMoney: getItemKind(item).isMoney };
  // Shown until the input loses focus, so that "12,5" is not reformatted to "12.50" during typing.
  const [typedText, setTypedText] = useState(null);
  const isTyping =
    typedText !== null && convertToAnswerFields(typedText, parseOptions).value === value;
  const storedText = hasValidValue(item, { value }) ? formatEditableDecimal(value) : invalidText;
  const text = isTyping ? typedText : storedText;
  const isIncomplete = !hasText(text) || (isTyping && !hasError && INCOMPLETE_PATTERN.test(text));
  const errorCode = isIncomplete ? undefined : parseDecimal(text, parseOptions).error;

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
        trailing={
          <InlineGroup style={styles.trailing}>
            <AppText color="textSecondary">{item.unit}</AppText>
            {VERDICT_ICONS[color] && <AppIcon name={VERDICT_ICONS[color]} color={color} />}
          </InlineGroup>
        }
      />
      {color === 'error' && <StatusLabel label="Out of range" color="error" />}
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  trailing: { paddingRight: spacing.md },
});
