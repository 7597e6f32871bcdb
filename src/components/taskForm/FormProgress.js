import { StyleSheet, View } from 'react-native';

import { computeProgress } from '../../domain/scoring';
import { formatPercent } from '../../utils/formatNumbers';
import { AppProgressBar, AppText, DetailText, InlineGroup } from '../ui';

export function FormProgress({ items, answers }) {
  const { answeredCount, itemCount, runningScorePct } = computeProgress(items, answers);
  return (
    <View style={styles.progress}>
      <InlineGroup isSpread>
        <DetailText>{`${answeredCount} of ${itemCount} answered`}</DetailText>
        {runningScorePct !== null && (
          <DetailText>
            Score so far <AppText variant="label">{formatPercent(runningScorePct)}</AppText>
          </DetailText>
        )}
      </InlineGroup>
      <AppProgressBar fraction={answeredCount / itemCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
});
