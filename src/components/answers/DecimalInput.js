import { View } from 'react-native';

import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '../../theme';
import { AppText, InputBox, PressableSurface } from '../ui';

const MAX_TEXT_LENGTH = 40;

function toggleSign(text) {
  const trimmedText = text.trim();
  return /^[-−]/.test(trimmedText) ? trimmedText.slice(1) : `-${trimmedText.replace(/^\+/, '')}`;
}

/** The sign has its own button, because the iOS decimal pad has no minus key. */
export function DecimalInput({ value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <PressableSurface
        aria-label="Change sign"
        onPress={() => onChangeText(toggleSign(value))}
        style={styles.signButton}>
        <AppText variant="title">±</AppText>
      </PressableSurface>
      <View style={styles.input}>
        <InputBox
          value={value}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={onChangeText}
          {...inputProps}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  signButton: {
    width: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  input: { flex: 1 },
}));
