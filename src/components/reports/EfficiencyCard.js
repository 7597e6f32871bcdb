import { StyleSheet, View } from 'react-native';

import { useOpenSheet } from '../../hooks/contexts';
import { spacing } from '../../theme';
import { formatDecimal } from '../../utils/formatNumbers';
import { PercentBar } from '../charts/PercentBar';
import { ScoreRing } from '../charts/ScoreRing';
import { AppIcon, DetailText, InlineGroup, PressableSurface, SurfaceCard } from '../ui';
import { ChangeBadge } from './ChangeBadge';
import { EfficiencySheet } from './EfficiencySheet';

export function EfficiencyCard({ efficiency, period, onShowTasks }) {
  const openSheet = useOpenSheet();
  const { summary } = efficiency;
  return (
    <SurfaceCard isPadded={false}>
      <PressableSurface
        accessibilityHint="Explains the figure"
        onPress={() => openSheet(EfficiencySheet, { summary, onShowTasks })}
        style={styles.card}>
        <ScoreRing
          percent={summary.efficiency}
          text={formatDecimal(summary.efficiency)}
          label="Efficiency"
          color="primary"
        />
        <View style={styles.figures}>
          <PercentBar label="Average quality" percent={summary.averageScorePct} />
          <PercentBar label="On time" percent={summary.onTimePct} />
          <InlineGroup>
            {summary.taskCount > 0 && (
              <DetailText>{`${summary.doneCount} of ${summary.taskCount} done`}</DetailText>
            )}
            <ChangeBadge efficiency={efficiency} period={period} />
          </InlineGroup>
        </View>
        <View style={styles.hint}>
          <AppIcon name="information-outline" size={18} color="textMuted" />
        </View>
      </PressableSurface>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  hint: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
  figures: { flex: 1, minWidth: 160, gap: spacing.sm },
});
