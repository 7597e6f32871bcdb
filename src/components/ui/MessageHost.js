import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStylesHook, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

// Clears a screen's footer or the tab bar.
const BOTTOM_OFFSET = 84;

function MessageToast({ icon, text }) {
  const styles = useStyles();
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
  success: ({ text1 }) => <MessageToast icon="check-circle" text={text1} />,
  error: ({ text1 }) => <MessageToast icon="alert-circle" text={text1} />,
};

/** Draws the messages of showMessage. They take no touches, so they never block a control. */
export function MessageHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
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
