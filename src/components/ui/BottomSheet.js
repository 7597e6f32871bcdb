import { useEffect, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useSidePadding } from '../../hooks/useSidePadding';
import { createStylesHook, radii, spacing, useMotionDuration } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScrollBody } from './ScrollBody';

const ENTRANCE_DURATION_MS = 160;
const ENTRANCE_DISTANCE = 48;
const TOP_MARGIN = 56;

/**
 * Open it through useOpenSheet. `layout` is "form" (padded content), "rows" (edge-to-edge rows) or
 * "list" (full height, for a child that scrolls by itself).
 */
export function BottomSheet({ title, layout = 'form', footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_DISTANCE, 0],
  });
  const duration = useMotionDuration(ENTRANCE_DURATION_MS);
  useAndroidBackButton(onClose);

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [duration, progress]);

  return (
    <KeyboardAvoidingArea
      style={[styles.overlay, sidePadding, { paddingTop: insets.top + TOP_MARGIN }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[
          styles.sheet,
          layout === 'list' && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
        {layout === 'list' ? (
          children
        ) : (
          <ScrollBody contentStyle={layout === 'form' ? styles.form : styles.rows}>
            {children}
          </ScrollBody>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  form: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.md },
  rows: { gap: 0, padding: 0, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
