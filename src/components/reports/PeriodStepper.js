import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatPeriodLabel } from '../../utils/formatDates';
import { AppText, IconAction, InlineGroup } from '../ui';

export function PeriodStepper({ period, onChange }) {
  const now = useNow();
  const shiftPeriod = step => onChange({ ...period, offset: period.offset + step });
  return (
    <InlineGroup isSpread style={styles.stepper}>
      <IconAction
        icon="chevron-left"
        label={`Previous ${period.unit}`}
        onPress={() => shiftPeriod(-1)}
      />
      <AppText variant="bodyMedium">{formatPeriodLabel(period, now)}</AppText>
      <IconAction
        icon="chevron-right"
        label={`Next ${period.unit}`}
        onPress={() => shiftPeriod(1)}
      />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { margin: -spacing.sm },
});
