import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NUMBER_MESSAGES } from '../../config/errorMessages';
import { hasValidValue } from '../../domain/answers';
import { convertToAnswerValue, parseDecimal } from '../../domain/numbers';
import { spacing } from '../../theme';
import { DECIMAL_SEPARATOR, formatEditableDecimal } from '../../utils/formatNumbers';
import { AppIcon, AppText, InlineGroup, LabelledControl, StatusLabel } from '../ui';
import { DecimalInput } from './DecimalInput';

const VERDICT_ICONS = { success: 'check-circle', error: 'alert-circle' };
const INCOMPLETE_PATTERN = /^[-−+]?[.,]?$/;

export function NumberControl({ item, value, color, hasError, onChange, onBlur }) {
  const parseOptions = { decimalSeparator: DECIMAL_SEPARATOR, isMoney: item.kind === 'money' };
  // What the user is typing, so that "12,5" does not turn into "12.50" under their fingers.
  const [typedText, setTypedText] = useState(null);
  const isTyping = typedText !== null && convertToAnswerValue(typedText, parseOptions) === value;
  const storedText = hasValidValue(item, { value })
    ? formatEditableDecimal(value)
    : (value ?? '').trim();
  const text = isTyping ? typedText : storedText;
  const isIncomplete = value === null || (isTyping && !hasError && INCOMPLETE_PATTERN.test(text));
  const errorCode = isIncomplete ? undefined : parseDecimal(text, parseOptions).error;

  function handleText(newText) {
    setTypedText(newText);
    onChange(convertToAnswerValue(newText, parseOptions));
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
