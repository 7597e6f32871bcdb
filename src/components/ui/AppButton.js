import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { CONTROL_HEIGHT, radii, spacing, textStyles, useColors } from '../../theme';
import { AppIcon } from './AppIcon';

const VARIANTS = {
  primary: { mode: 'contained', background: 'primary', foreground: 'onPrimary' },
  secondary: { mode: 'outlined', background: 'surface', foreground: 'text' },
  quiet: { mode: 'text', foreground: 'primary' },
  inverse: { mode: 'contained', background: 'onSummary', foreground: 'summary', isCompact: true },
  destructive: { mode: 'contained', background: 'error', foreground: 'surface' },
};

export function AppButton({ label, variant = 'primary', icon, isLoading, disabled, onPress }) {
  const colors = useColors();
  const { mode, background, foreground, isCompact } = VARIANTS[variant];
  const renderIcon = () => (
    <AppIcon name={icon} size={20} color={disabled ? 'textMuted' : foreground} />
  );
  return (
    <Button
      mode={mode}
      compact={isCompact}
      icon={icon && renderIcon}
      loading={isLoading}
      disabled={disabled}
      buttonColor={colors[background]}
      textColor={colors[foreground]}
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.3}
      onPress={() => onPress()}
      style={isCompact ? styles.compactButton : styles.button}
      contentStyle={mode === 'outlined' ? styles.outlinedContent : styles.content}
      labelStyle={[
        textStyles.button,
        !icon && !isLoading && styles.label,
        isCompact && styles.compactLabel,
      ]}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  compactButton: { borderRadius: radii.round },
  compactLabel: { marginLeft: spacing.xs, marginRight: spacing.lg },
  content: { minHeight: CONTROL_HEIGHT },
  outlinedContent: { minHeight: CONTROL_HEIGHT - 2 },
  label: { marginHorizontal: spacing.xs },
});
