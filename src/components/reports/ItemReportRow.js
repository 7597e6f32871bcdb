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
import {
  AppIcon,
  AppProgressBar,
  AppText,
  DetailText,
  InfoBadge,
  InlineGroup,
  MetricRow,
  PressableSurface,
} from '../ui';

// The value types that have a spread. With `isBinary`, the failure rate says the same as the spread.
const SPREADS = {
  yesNo: { isBinary: true, formatOption: value => (value === 'yes' ? 'Yes' : 'No') },
  rating: { formatOption: value => joinDetails(value, RATING_LABELS[value - 1]) },
  option: { formatOption: value => value },
};

function NumberSummary({ item: { unit, statistics } }) {
  const { min, mean, max, total } = statistics;
  const metrics = Object.entries({ Minimum: min, Mean: mean, Maximum: max }).map(
    ([label, value]) => ({ label, value: formatDecimal(value) }),
  );
  if (total === null) {
    return <MetricRow metrics={metrics} />;
  }
  return (
    <InlineGroup isSpread>
      <DetailText>Total</DetailText>
      <AppText variant="figure">{formatQuantity(total, unit)}</AppText>
    </InlineGroup>
  );
}

export function ItemReportRow({ item, isSurvey, now, onShowFailures }) {
  const failureLabel = isSurvey ? 'negative' : 'failed';
  const { valueType } = getItemKind(item);
  const Container = item.failedCount > 0 ? PressableSurface : View;
  const { isBinary, formatOption } = SPREADS[valueType] ?? {};
  const spread = item.answerCount > 0 && (!isBinary || isSurvey) ? item.spread : [];
  return (
    <Container style={styles.row} {...(item.failedCount > 0 && { onPress: onShowFailures })}>
      <ItemHeading
        title={item.unit && !item.statistics?.total ? `${item.text} (${item.unit})` : item.text}
        details={[
          joinDetails(
            item.section,
            item.critical && 'Critical',
            !item.isCurrent && 'Earlier version',
            formatCount(item.answerCount, 'answer'),
            item.failedCount > 0 && `${item.failedCount} ${failureLabel}`,
            item.recentAnswers.length > 0 &&
              item.recentAnswers.length < item.answerCount &&
              `The latest ${item.recentAnswers.length}`,
          ),
        ]}>
        {item.failedCount > 0 && (
          <InlineGroup>
            <InfoBadge label={`${formatPercent(item.failurePct)} ${failureLabel}`} color="error" />
            <AppIcon name="chevron-right" color="textMuted" size={20} />
          </InlineGroup>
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
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
});
