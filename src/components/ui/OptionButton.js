import { CONTROL_HEIGHT, createStylesHook, radii, spacing, useColors } from '../../theme';
import { PressableSurface } from './PressableSurface';

/** An outlined radio button or checkbox that takes `color` when it is selected. */
export function OptionButton({
  role = 'radio',
  label,
  isSelected,
  color = 'primary',
  style,
  onPress,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  const selectedStyle = {
    borderColor: colors[color],
    backgroundColor: colors[`${color}Container`],
  };
  return (
    <PressableSurface
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && selectedStyle, style]}>
      {children}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
