import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';

export function SurfaceCard({ isPadded = true, hasError, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, hasError && styles.invalid, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  invalid: { borderColor: colors.error },
}));
