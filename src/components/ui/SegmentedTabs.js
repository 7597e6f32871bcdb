import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

/**
 * Switches between views or, with `isInput`, picks a form value.
 *
 * @param {{options: {value, label: string, count?: number, countColor?: string}[]}} props
 */
export function SegmentedTabs({ label, options, value, isInput, onChange }) {
  const styles = useStyles();
  return (
    <View role={isInput ? 'radiogroup' : 'tablist'} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const variant = isSelected ? 'label' : 'detailMedium';
        const color = isSelected ? 'text' : 'textSecondary';
        const roleProps = isInput
          ? { role: 'radio', 'aria-checked': isSelected }
          : { role: 'tab', 'aria-selected': isSelected };
        return (
          <PressableSurface
            key={option.value}
            {...roleProps}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText variant={variant} color={color} align="center" maxFontSizeMultiplier={1.2}>
              {option.label}
              {option.count > 0 && (
                <AppText
                  variant={variant}
                  color={option.countColor ?? color}>{` ${option.count}`}</AppText>
              )}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs / 2,
    borderWidth: 3,
    borderColor: colors.fill,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
