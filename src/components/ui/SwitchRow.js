import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { PressableSurface } from './PressableSurface';

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ label, hint, value, onChange }) {
  const styles = useStyles();
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(hint) && <DetailText>{hint}</DetailText>}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, gap: 2 },
  track: { width: 44, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.surface },
}));
