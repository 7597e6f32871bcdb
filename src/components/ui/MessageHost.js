import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

// Clears a screen's footer or the tab bar.
const BOTTOM_OFFSET = 84;

function MessageToast({ icon, text1: text, isVisible }) {
  const styles = useStyles();
  useAnnouncement(isVisible && text);
  if (!text) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <AppIcon name={icon} size={20} color="surface" />
      <AppText variant="detailMedium" color="surface" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: props => <MessageToast icon="check-circle" {...props} />,
  error: props => <MessageToast icon="alert-circle" {...props} />,
};

/** Draws the messages of showMessage. They take no touches, so they never block a control. */
export function MessageHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // The library's own keyboard avoidance works on iOS only.
    <KeyboardAvoidingArea style={styles.host}>
      <View style={styles.area}>
        <Toast
          config={TOAST_RENDERERS}
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
          avoidKeyboard={false}
          swipeable={false}
        />
      </View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createStylesHook(colors => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  area: { flex: 1, overflow: 'hidden' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
