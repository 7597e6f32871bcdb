import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { PressableSurface } from './PressableSurface';

/** `children` go below the subtitle. `action` is a separate control at the end of the row. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  hasChevron = !action,
  onPress,
  children,
  ...surfaceProps
}) {
  const Container = onPress ? PressableSurface : View;
  return (
    <View style={styles.wrapper}>
      <Container
        {...(onPress && { onPress: () => onPress() })}
        style={[styles.row, action && styles.rowBeforeAction]}
        {...surfaceProps}>
        {icon ? <AppIcon name={icon} color={titleColor} /> : leading}
        <View style={value === undefined ? styles.body : styles.bodyBeforeValue}>
          <AppText variant="bodyMedium" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && <DetailText>{subtitle}</DetailText>}
          {children}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
        {onPress && hasChevron && <AppIcon name="chevron-right" color="textMuted" size={20} />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowBeforeAction: { paddingRight: 0 },
  body: { flex: 1, gap: 2 },
  bodyBeforeValue: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { maxWidth: '55%' },
  action: { paddingRight: spacing.xs },
});
