import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { formatQuantity } from '../../utils/formatAnswers';
import { AppIcon, AppText, DetailText } from '../ui';

/** A calculation's value, which the user cannot change. */
export function SumControl({ item, value, color }) {
  const colors = useColors();
  const tone = color === 'primary' ? 'neutral' : color;
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.box, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name="calculator-variant-outline" size={20} color={tone} />
      {value === null ? (
        <DetailText>Needs more answers</DetailText>
      ) : (
        <AppText variant="button" color={tone}>
          {formatQuantity(value, item.unit)}
        </AppText>
      )}
      {color === 'error' && <DetailText color="error">Out of range</DetailText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
