import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, useColors } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

const ANNOUNCED_COLORS = ['error', 'warning'];

/** @param {{action?: {label: string, onPress: () => void}}} props */
export function InlineAlert({
  color = 'error',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
}) {
  const colors = useColors();
  useAnnouncement(ANNOUNCED_COLORS.includes(color) && joinDetails(title, message));
  return (
    <View
      role={color === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.alert, { backgroundColor: colors[`${color}Container`] }]}>
      <AppIcon name={icon} size={18} color={color} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'detail' : 'detailMedium'} color={color}>
          {message}
        </AppText>
      </View>
      {action && <LinkButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2, padding: 10 },
});
