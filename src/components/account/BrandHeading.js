import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { AppIcon, AppText } from '../ui';

export function BrandHeading({ icon = 'check-all', title, subtitle }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.logo}>
        <AppIcon name={icon} color="onPrimary" size={36} />
      </View>
      <AppText variant="headline" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { alignItems: 'center', gap: 6, paddingTop: 2 * spacing.xxl, paddingBottom: spacing.lg },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
}));
