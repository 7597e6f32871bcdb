import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, useColors } from '../../theme';
import { AppIcon, AppText, PressableSurface } from '../ui';

const ICONS_BY_COLOR = { success: 'check', error: 'close' };

/** One of an item's few answers. The chosen one is solid. */
export function AnswerButton({ role = 'radio', label, isSelected, color, onPress }) {
  const colors = useColors();
  const icon = isSelected && ICONS_BY_COLOR[color];
  return (
    <PressableSurface
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[isSelected ? color : 'fill'] }]}>
      {icon && <AppIcon name={icon} size={16} color="surface" />}
      <AppText variant="button" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
  },
});
