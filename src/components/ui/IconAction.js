import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { AppIcon } from './AppIcon';
import { PressableSurface } from './PressableSurface';

export function IconAction({ icon, label, color, size, disabled, onPress, ...surfaceProps }) {
  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
      {...surfaceProps}>
      <AppIcon name={icon} size={size} color={disabled ? 'outline' : color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
