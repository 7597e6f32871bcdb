import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatPercent } from '../../utils/formatNumbers';
import { AppProgressBar, AppText, DetailText } from '../ui';

/** `percent` is a decimal string or null. */
export function PercentBar({ label, percent, text = formatPercent(percent), color }) {
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <DetailText style={styles.label}>{label}</DetailText>
        <AppText variant="bodyMedium">{text}</AppText>
      </View>
      <AppProgressBar fraction={Number(percent) / 100} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
