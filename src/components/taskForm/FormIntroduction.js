import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconTile } from '../ui';

export function FormIntroduction({ icon, color, title, message }) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} color={color} size={88} isRound />
      <AppText variant="headline" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
