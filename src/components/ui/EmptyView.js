import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** @param {{action?: {label: string, icon?: string, onPress: () => void}}} props */
export function EmptyView({ icon, color, title, message, action }) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} color={color} size={88} isRound />
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <AppButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  title: { marginTop: spacing.md },
  action: { minWidth: 200, marginTop: spacing.lg },
});
