import { View } from 'react-native';

import { createStylesHook, spacing } from '../../theme';
import { NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { InlineGroup } from './InlineGroup';

// How many characters of each text style fit across the narrowest phone.
const VARIANTS_BY_CAPACITY = [
  { capacity: 19, variant: 'figure' },
  { capacity: 27, variant: 'button' },
  { capacity: 36, variant: 'caption' },
];

function getValueVariant(metrics) {
  const characterCount =
    metrics.length * Math.max(...metrics.map(({ value }) => String(value ?? '').length));
  return VARIANTS_BY_CAPACITY.find(({ capacity }) => characterCount <= capacity)?.variant;
}

/** @param {{metrics: {label: string, value?: number | string, color?: string}[]}} props */
export function MetricRow({ metrics }) {
  const styles = useStyles();
  const variant = getValueVariant(metrics);
  if (!variant) {
    return (
      <View style={styles.column}>
        {metrics.map(({ label, value }) => (
          <InlineGroup key={label} isSpread>
            <DetailText>{label}</DetailText>
            <AppText variant="button" maxFontSizeMultiplier={1.3}>
              {value ?? NULL_VALUE_TEXT}
            </AppText>
          </InlineGroup>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.metric, index > 0 && styles.dividedMetric]}>
          <AppText
            variant={variant}
            maxFontSizeMultiplier={1.3}
            align="center"
            color={value ? color : undefined}>
            {value ?? NULL_VALUE_TEXT}
          </AppText>
          <DetailText align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </DetailText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  column: { gap: spacing.xs, padding: spacing.md },
  metric: { flex: 1 },
  dividedMetric: { borderLeftWidth: 1, borderColor: colors.border },
}));
