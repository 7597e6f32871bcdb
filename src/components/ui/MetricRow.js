import { View } from 'react-native';

import { createStylesHook, spacing } from '../../theme';
import { UNKNOWN_FIGURE } from '../../utils/formatNumbers';
import { AppText } from './AppText';
import { DetailText } from './DetailText';

/** @param {{metrics: {label: string, value?: number | string, color?: string}[]}} props */
export function MetricRow({ metrics }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.metric, index > 0 && styles.dividedMetric]}>
          <AppText variant="figure" color={value ? color : undefined}>
            {value ?? UNKNOWN_FIGURE}
          </AppText>
          <DetailText align="center">{label}</DetailText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  metric: { flex: 1, alignItems: 'center' },
  dividedMetric: { borderLeftWidth: 1, borderColor: colors.border },
}));
