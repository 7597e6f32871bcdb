import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { normaliseNumberText } from '../../domain/numbers';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, textStyles } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { LabelledControl } from './LabelledControl';

/** Picks an integer from 0 to `max`. A null `value`, which `isClearable` lets the user set, shows "?". */
export function NumberStepper({ label, value, max, step = 1, isClearable, error, onChange }) {
  const styles = useStyles();
  // Kept as typed, because dropping the separator of "2.5" would turn it into 25.
  const [typedText, setTypedText] = useState(null);
  const isTextValid = !typedText || Number(typedText) === value;
  const textError = isTextValid
    ? undefined
    : `Use a whole number from 0 to ${max}. This counts as ${value}.`;

  function changeValue(number, text = null) {
    setTypedText(text);
    onChange(Math.max(0, Math.min(max, number)));
  }

  function handleText(text) {
    const asciiText = normaliseNumberText(text);
    if (isClearable && asciiText === '') {
      setTypedText('');
      onChange(null);
    } else {
      changeValue(Number.parseInt(asciiText, 10) || 0, asciiText);
    }
  }

  return (
    <LabelledControl error={textError ?? error}>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={styles.stepper}>
          <IconAction
            icon="minus"
            label={`Decrease ${label}`}
            color="text"
            size={20}
            disabled={value === 0}
            onPress={() => changeValue((value ?? 0) - step)}
          />
          <TextInput
            aria-label={label}
            value={typedText ?? String(value ?? '')}
            placeholder="?"
            placeholderTextColor={styles.input.color}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            onChangeText={handleText}
            onBlur={() => setTypedText(null)}
            style={styles.input}
          />
          <IconAction
            icon="plus"
            label={`Increase ${label}`}
            color="text"
            size={20}
            disabled={value === max}
            onPress={() => changeValue((value ?? max) + step)}
          />
        </View>
      </View>
    </LabelledControl>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  input: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    padding: 0,
    fontFamily: textStyles.button.fontFamily,
    fontSize: textStyles.button.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
}));
