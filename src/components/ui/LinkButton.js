import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export function LinkButton({ label, icon, color = 'primary', onPress }) {
  return (
    <PressableSurface aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <AppIcon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
