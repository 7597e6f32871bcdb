import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

export { appThemes } from './appThemes';
export { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { fontFamilies, textStyles } from './textStyles';

export function useColors() {
  return useTheme().colors;
}

/** Builds a style sheet for each colour scheme, and returns a hook that picks the current one. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

/** Returns `durationMs`, or 0 under the system's Reduce Motion setting. */
export function useMotionDuration(durationMs) {
  return durationMs * useTheme().animation.scale;
}
