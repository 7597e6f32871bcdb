import { StyleSheet, View } from 'react-native';

import { normaliseNumberText } from '../../domain/numbers';
import { spacing } from '../../theme';
import { DECIMAL_SEPARATOR } from '../../utils/formatNumbers';
import { IconAction, InputBox } from '../ui';

const MAX_TEXT_LENGTH = 40;

function toggleSign(text) {
  const asciiText = normaliseNumberText(text, DECIMAL_SEPARATOR);
  return asciiText.startsWith('-') ? asciiText.slice(1) : `-${asciiText.replace(/^\+/, '')}`;
}

/** The sign has its own button, because the iOS decimal pad has no minus key. */
export function DecimalInput({ value, canBeNegative = true, onChangeText, ...inputProps }) {
  const signButton = (
    <View style={styles.signButton}>
      <IconAction
        icon="plus-minus"
        label="Change sign"
        size={18}
        onPress={() => onChangeText(toggleSign(value))}
      />
    </View>
  );
  return (
    <InputBox
      value={value}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      leading={canBeNegative && signButton}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  signButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
