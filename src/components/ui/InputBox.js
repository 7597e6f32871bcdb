import { useState } from 'react';
import { TextInput, View } from 'react-native';

import {
  CONTROL_HEIGHT,
  createStylesHook,
  radii,
  spacing,
  textStyles,
  useColors,
} from '../../theme';

export function InputBox({
  label,
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        maxFontSizeMultiplier={2}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  leading: { zIndex: 1, paddingLeft: spacing.md, marginRight: -spacing.xs },
  // No lineHeight: iOS draws a single-line input's text off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 68,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
