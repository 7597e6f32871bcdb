import { StyleSheet, View } from 'react-native';

import { RATING_LABELS } from '../../config/labels';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/formatAnswers';
import { formatRelativeDay } from '../../utils/formatDates';
import { formatCount, formatDecimal, formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { PercentBar } from '../charts/PercentBar';
import { ItemHeading } from '../task/ItemHeading';
import { AppText, DetailText, InfoBadge, InlineGroup, MetricRow, ProgressTrack } from '../ui';

const OPTION_LABELLERS = {
  yesno: value => (value === 'yes' ? 'Yes' : 'No'),
  score5: value => joinDetails(value, RATING_LABELS[value - 1]),
  choice: value => value,
};

function NumberSummary({ item: { kind, unit, statistics } }) {
  const { min, mean, max, total } = statistics;
  const metrics = Object.entries({ Minimum: min, Mean: mean, Maximum: max }).map(
    ([label, value]) => ({ label, value: formatDecimal(value) }),
  );
  if (kind !== 'money') {
    return <MetricRow metrics={metrics} />;
  }
  return (
    <InlineGroup isSpread>
      <DetailText>Total</DetailText>
      <AppText variant="figure">{formatQuantity(total, unit)}</AppText>
    </InlineGroup>
  );
}

/** A yes/no item that can fail shows only its failure rate, which says the same as its spread. */
export function ItemReportRow({ item, isSurvey, now }) {
  const failureLabel = isSurvey ? 'negative' : 'failed';
  const spread = item.answerCount > 0 && (item.kind !== 'yesno' || isSurvey) ? item.spread : [];
  return (
    <View style={styles.row}>
      <ItemHeading
        title={item.kind === 'number' && item.unit ? `${item.text} (${item.unit})` : item.text}
        details={[
          joinDetails(
            !item.isCurrent && 'Earlier version',
            formatCount(item.answerCount, 'answer'),
            item.failedCount > 0 && `${item.failedCount} ${failureLabel}`,

            item.kind === 'text' &&
              item.recentAnswers.length < item.answerCount &&
              `The latest ${item.recentAnswers.length}`,
          ),
        ]}
        badge={
          item.failedCount > 0 && (
            <InfoBadge label={`${formatPercent(item.failurePct)} ${failureLabel}`} color="error" />
          )
        }
      />
      {item.failedCount > 0 && spread.length === 0 && (
        <ProgressTrack fraction={item.failedCount / item.answerCount} color="error" />
      )}
      {spread.map(({ value, count }) => (
        <PercentBar
          key={value}
          label={OPTION_LABELLERS[item.kind](value)}
          percent={(count / item.answerCount) * 100}
          text={String(count)}
        />
      ))}
      {item.statistics && <NumberSummary item={item} />}
      {item.recentAnswers.map(answer => (
        <View key={answer.taskId}>
          <AppText selectable>{`“${answer.text.trim()}”`}</AppText>
          <DetailText>
            {joinDetails(
              answer.authorName ?? 'Anonymous',
              formatRelativeDay(answer.submittedAt, now),
            )}
          </DetailText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
});
