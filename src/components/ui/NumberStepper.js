import { TextInput, View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, textStyles } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { LabelledControl } from './LabelledControl';

/** Picks an integer from 0 to `max`. A null `value` shows a dash. */
export function NumberStepper({ label, value, max, step = 1, error, onChange }) {
  const styles = useStyles();
  const changeValue = number => onChange(Math.max(0, Math.min(max, number)));

  function handleText(text) {
    if (/^\d*$/.test(text)) {
      changeValue(Number(text));
    }
  }

  return (
    <LabelledControl error={error}>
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
            value={String(value ?? '')}
            placeholder="—"
            placeholderTextColor={styles.input.color}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={handleText}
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
