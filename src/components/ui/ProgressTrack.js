import { View } from 'react-native';

import { createStylesHook, radii, useColors } from '../../theme';

/** Decorative: the figure that it illustrates is always written beside it. */
export function ProgressTrack({ fraction, color = 'primary', style }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radii.round },
}));
