import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSidePadding } from '../../hooks/useSidePadding';
import { createStylesHook, spacing } from '../../theme';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

/**
 * A screen: `header` and `toolbar` pinned at the top, `footer` pinned above the keyboard.
 * `isTab` leaves the bottom inset to the tab bar, and `isPlain` draws everything on one surface.
 */
export function ScreenLayout({ header, toolbar, footer, isTab, isPlain, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  return (
    <KeyboardAvoidingArea style={[styles.screen, isPlain && styles.surface]}>
      <View
        style={[
          styles.surface,
          !isPlain && styles.header,
          sidePadding,
          { paddingTop: insets.top },
        ]}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <View style={[styles.body, sidePadding]}>
        <View style={styles.body}>{children}</View>
      </View>
      {footer && (
        <View style={[styles.surface, !isPlain && styles.footerBorder, sidePadding]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
      {!isTab && <View style={[footer && styles.surface, { height: insets.bottom }]} />}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footerBorder: { borderTopWidth: 1, borderColor: colors.border },
}));
