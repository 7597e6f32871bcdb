import { createStylesHook, radii, spacing } from '../../theme';
import { AppIcon, AppText, PressableSurface } from '../ui';

export function ClockButton({ label, icon, disabled, onPress }) {
  const styles = useStyles();
  const color = disabled ? 'textMuted' : 'onPrimary';
  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabledButton]}>
      <AppIcon name={icon} size={24} color={color} />
      <AppText variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: 72,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.fill },
}));
