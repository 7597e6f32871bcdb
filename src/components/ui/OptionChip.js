import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { PressableSurface } from './PressableSurface';

/** A radio, checkbox or button. With `opensPicker` it is a button that shows the chosen value. */
export function OptionChip({
  label,
  icon,
  isSelected,
  opensPicker,
  role = opensPicker ? 'button' : 'radio',
  onPress,
  onRemove,
}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <View>
      <PressableSurface
        role={role}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={onPress}
        style={styles.target}>
        <View
          style={[
            styles.chip,
            isSelected && styles.selectedChip,
            onRemove && styles.removableChip,
          ]}>
          {icon && <AppIcon name={icon} size={16} color={color} />}
          <AppText variant="detailMedium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {opensPicker && <AppIcon name="chevron-down" size={16} color={color} />}
        </View>
      </PressableSurface>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconAction
            icon="close"
            label={`Remove ${label}`}
            size={16}
            color={color}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.round },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  removableChip: { paddingRight: MIN_TOUCH_SIZE - spacing.sm },
  removeButton: { position: 'absolute', right: -spacing.xs },
  label: { maxWidth: 180 },
}));
