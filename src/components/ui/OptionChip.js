import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

/** With `opensPicker` the chip is a button that shows the chosen value; otherwise it is a radio. */
export function OptionChip({ label, isSelected, opensPicker, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  const roleProps = opensPicker ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <PressableSurface {...roleProps} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="detailMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opensPicker && <AppIcon name="chevron-down" size={16} color={color} />}
      </View>
    </PressableSurface>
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
  label: { maxWidth: 180 },
}));
