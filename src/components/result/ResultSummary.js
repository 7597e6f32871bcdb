import { differenceInMinutes } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { isAnswered, isNotApplicable } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { ScoreRing } from '../charts/ScoreRing';
import { TaskBadges } from '../taskList/TaskBadges';
import {
  AppText,
  DetailText,
  IconTile,
  InfoBadge,
  InlineGroup,
  MetricRow,
  SurfaceCard,
} from '../ui';

const RECEIPT_DELAY_THRESHOLD_MINUTES = 5;
const RING_COLORS = { true: 'success', false: 'error', null: 'primary' };

function buildMetrics(entries, { showsVerdictCounts }) {
  const countEntries = predicate => entries.filter(predicate).length;
  const failedCount = countEntries(({ failed }) => failed);
  if (!showsVerdictCounts) {
    return [
      { label: 'Questions', value: entries.length },
      { label: 'Answered', value: countEntries(({ item, answer }) => isAnswered(item, answer)) },
    ];
  }
  return [
    {
      label: 'Passed',
      value: countEntries(
        ({ item, answer, earned, failed }) =>
          earned !== null && !failed && isAnswered(item, answer),
      ),
    },
    { label: 'Failed', value: failedCount, color: 'error' },
    { label: 'N/A', value: countEntries(({ item, answer }) => isNotApplicable(item, answer)) },
    { label: 'Photos', value: entries.flatMap(({ answer }) => answer.photoIds).length },
  ];
}

function isReceiptDelayed({ submittedAt, receivedAt }) {
  return (
    Boolean(receivedAt) &&
    differenceInMinutes(receivedAt, submittedAt, { roundingMethod: 'ceil' }) >
      RECEIPT_DELAY_THRESHOLD_MINUTES
  );
}

export function ResultSummary({ task, entries, now }) {
  return (
    <SurfaceCard isPadded={false}>
      <View style={styles.overview}>
        {entries.some(({ item }) => item.points > 0) ? (
          <ScoreRing
            percent={task.scorePct}
            text={formatPercent(task.scorePct)}
            label="Score"
            color={RING_COLORS[task.passed]}
          />
        ) : (
          <IconTile icon={FORM_TYPES[task.type].icon} size={72} isRound />
        )}
        <View style={styles.facts}>
          <AppText variant="title">{task.assigneeName}</AppText>
          <View>
            {task.submittedAt && (
              <DetailText>{`Submitted ${formatDayAndTime(task.submittedAt, now)}`}</DetailText>
            )}
            {isReceiptDelayed(task) && (
              <DetailText>{`Received ${formatDayAndTime(task.receivedAt, now)}`}</DetailText>
            )}
            <DetailText>{`Due ${formatDayAndTime(task.dueAt, now)}`}</DetailText>
          </View>
          <InlineGroup>
            <TaskBadges task={task} />
            {task.late === false && <InfoBadge label="On time" color="success" />}
            {task.passed === false && !task.criticalFailure && (
              <InfoBadge label="Below pass mark" color="error" />
            )}
          </InlineGroup>
        </View>
      </View>
      <Divider bold />
      <MetricRow metrics={buildMetrics(entries, FORM_TYPES[task.type])} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  facts: { flex: 1, minWidth: 120, gap: spacing.xs },
});
