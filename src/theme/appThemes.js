import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './textStyles';

/** Overrides each Material colour that Paper's components read, so that no stock colour shows. */
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: undefined } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      onSecondaryContainer: colors.primary,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textMuted,
      surfaceVariant: colors.fill,
      surfaceDisabled: colors.fill,
      outlineVariant: colors.border,
    },
  };
}

function createNavigationTheme(baseTheme, { primary, background, surface, text, border, error }) {
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

export const appThemes = {
  light: {
    paper: createPaperTheme(MD3LightTheme, lightColors),
    navigation: createNavigationTheme(DefaultTheme, lightColors),
    statusBarStyle: 'dark-content',
  },
  dark: {
    paper: createPaperTheme(MD3DarkTheme, darkColors),
    navigation: createNavigationTheme(DarkTheme, darkColors),
    statusBarStyle: 'light-content',
  },
};
