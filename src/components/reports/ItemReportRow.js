import { StyleSheet, View } from 'react-native';

import { RATING_LABELS } from '../../config/labels';
import { getItemKind } from '../../domain/itemKinds';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/formatAnswers';
import { formatRelativeDay } from '../../utils/formatDates';
import { formatCount, formatDecimal, formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { PercentBar } from '../charts/PercentBar';
import { ItemHeading } from '../taskForm/ItemHeading';
import { AppProgressBar, AppText, DetailText, InfoBadge, InlineGroup, MetricRow } from '../ui';

// The value types that have a spread. With `isBinary`, the failure rate says the same as the spread.
const SPREADS = {
  yesNo: { isBinary: true, formatOption: value => (value === 'yes' ? 'Yes' : 'No') },
  rating: { formatOption: value => joinDetails(value, RATING_LABELS[value - 1]) },
  option: { formatOption: value => value },
};

function NumberSummary({ item: { unit, statistics }, isMoney }) {
  const { min, mean, max, total } = statistics;
  const metrics = Object.entries({ Minimum: min, Mean: mean, Maximum: max }).map(
    ([label, value]) => ({ label, value: formatDecimal(value) }),
  );
  if (!isMoney) {
    return <MetricRow metrics={metrics} />;
  }
  return (
    <InlineGroup isSpread>
      <DetailText>Total</DetailText>
      <AppText variant="figure">{formatQuantity(total, unit)}</AppText>
    </InlineGroup>
  );
}

export function ItemReportRow({ item, isSurvey, now }) {
  const failureLabel = isSurvey ? 'negative' : 'failed';
  const { valueType, isMoney } = getItemKind(item);
  const { isBinary, formatOption } = SPREADS[valueType] ?? {};
  const spread = item.answerCount > 0 && (!isBinary || isSurvey) ? item.spread : [];
  return (
    <View style={styles.row}>
      <ItemHeading
        title={!isMoney && item.unit ? `${item.text} (${item.unit})` : item.text}
        details={[
          joinDetails(
            !item.isCurrent && 'Earlier version',
            formatCount(item.answerCount, 'answer'),
            item.failedCount > 0 && `${item.failedCount} ${failureLabel}`,
            item.recentAnswers.length > 0 &&
              item.recentAnswers.length < item.answerCount &&
              `The latest ${item.recentAnswers.length}`,
          ),
        ]}>
        {item.failedCount > 0 && (
          <InfoBadge label={`${formatPercent(item.failurePct)} ${failureLabel}`} color="error" />
        )}
      </ItemHeading>
      {item.failedCount > 0 && spread.length === 0 && (
        <AppProgressBar fraction={item.failedCount / item.answerCount} color="error" />
      )}
      {spread.map(({ value, count }) => (
        <PercentBar
          key={value}
          label={formatOption(value)}
          percent={(count / item.answerCount) * 100}
          text={String(count)}
        />
      ))}
      {item.statistics && <NumberSummary item={item} isMoney={isMoney} />}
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
