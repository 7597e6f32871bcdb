import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';
import { SurfaceCard } from './SurfaceCard';

const MIN_COLUMN_WIDTH = 88;

/** @param {{shortcuts: {label: string, icon: string, onPress: () => void}[]}} props */
export function ShortcutGrid({ shortcuts }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    4,
    Math.floor((width - 2 * spacing.lg) / (MIN_COLUMN_WIDTH * Math.min(fontScale, 1.5))),
  );
  return (
    <SurfaceCard isPadded={false} style={styles.grid}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <PressableSurface
          key={label}
          onPress={onPress}
          style={[styles.shortcut, { width: `${100 / columnCount - 0.01}%` }]}>
          <AppIcon name={icon} color="primary" size={24} />
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </PressableSurface>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  shortcut: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});
