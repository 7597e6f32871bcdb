import { StyleSheet, View } from 'react-native';

import { RATING_LABELS } from '../../config/labels';
import { radii, spacing } from '../../theme';
import { AppIcon, AppText, PressableSurface } from '../ui';

export function RatingControl({ item, value, color, onChange }) {
  const rating = Number(value);
  const starColor = color === 'error' ? 'error' : 'primary';
  return (
    <View>
      <View role="radiogroup" aria-label={item.text} style={styles.stars}>
        {RATING_LABELS.map((label, index) => (
          <PressableSurface
            key={label}
            role="radio"
            aria-label={`${index + 1}, ${label}`}
            aria-checked={rating === index + 1}
            onPress={() => onChange(String(index + 1))}
            style={styles.star}>
            <AppIcon
              name={index < rating ? 'star' : 'star-outline'}
              size={42}
              color={index < rating ? starColor : 'textMuted'}
            />
          </PressableSurface>
        ))}
      </View>
      <AppText variant="label" color={rating ? starColor : 'textMuted'} align="center">
        {RATING_LABELS[rating - 1] ?? 'Tap a star'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.control },
});
