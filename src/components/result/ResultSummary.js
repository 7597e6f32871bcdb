import { differenceInMinutes } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { FORM_TYPES } from '../../domain/formTypes';
import { isScoreCurrent, isScoreProvisional } from '../../domain/tasks';
import { getEntryOutcome, getVerdictColor } from '../../domain/verdicts';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { capitaliseText, formatAssignee, joinDetails } from '../../utils/formatText';
import { ScoreRing } from '../charts/ScoreRing';
import { StackedBar } from '../charts/StackedBar';
import { FormProgress } from '../taskForm/FormProgress';
import { FormTypeTile } from '../taskList/FormTypeTile';
import { TaskBadges } from '../taskList/TaskBadges';
import { useTaskStatus } from '../taskList/taskStatus';
import { AppText, DetailText, InfoBadge, StatusLabel, SurfaceCard } from '../ui';
import { describeVerdict } from './verdictText';

const RECEIPT_DELAY_THRESHOLD_MINUTES = 5;
const OUTCOME_LABELS = {
  passed: 'passed',
  failed: 'failed',
  skipped: 'skipped',
  notApplicable: 'N/A',
};

function isReceiptDelayed({ submittedAt, receivedAt }) {
  return (
    Boolean(receivedAt) &&
    differenceInMinutes(receivedAt, submittedAt, { roundingMethod: 'ceil' }) >
      RECEIPT_DELAY_THRESHOLD_MINUTES
  );
}

function OutcomeBreakdown({ entries }) {
  const outcomes = entries.map(getEntryOutcome);
  const getCount = outcome => outcomes.filter(other => other === outcome).length;
  const texts = Object.entries(OUTCOME_LABELS).map(
    ([outcome, label]) => getCount(outcome) > 0 && `${getCount(outcome)} ${label}`,
  );
  return (
    getCount('passed') + getCount('failed') > 0 && (
      <View style={styles.breakdown}>
        <StackedBar
          countsByColor={{
            success: getCount('passed'),
            error: getCount('failed'),
            outline: getCount('skipped'),
          }}
        />
        <DetailText>{joinDetails(...texts)}</DetailText>
      </View>
    )
  );
}

export function ResultSummary({ task, template, entries, now }) {
  const { title, explanation } = describeVerdict(task, template, entries);
  const status = useTaskStatus(task, now);
  const isScored = isScoreCurrent(task);
  const verdictColor = getVerdictColor(task);
  const formatTime = instant => formatDayAndTime(instant, now);
  return (
    <SurfaceCard>
      <View style={styles.overview}>
        {isScored && task.scorePct !== null ? (
          <ScoreRing
            percent={task.scorePct}
            text={formatPercent(task.scorePct)}
            label={isScoreProvisional(task) ? 'Provisional' : 'Score'}
            color={verdictColor === 'warning' ? 'amber' : verdictColor}
          />
        ) : (
          <FormTypeTile type={task.type} size={56} />
        )}
        <View style={styles.facts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <View>
            <DetailText>
              {joinDetails(
                formatAssignee(task),
                task.submittedAt && capitaliseText(formatTime(task.submittedAt)),
              )}
            </DetailText>
            {isReceiptDelayed(task) && (
              <DetailText>{`Received ${formatTime(task.receivedAt)}`}</DetailText>
            )}
            {task.dueAt && task.late !== false && (
              <DetailText>{`Due ${formatTime(task.dueAt)}`}</DetailText>
            )}
          </View>
          <TaskBadges task={task} showsFindings={false}>
            <StatusLabel {...status} />
            {task.late === false && <InfoBadge label="On time" color="success" />}
          </TaskBadges>
        </View>
      </View>
      {explanation && <DetailText>{explanation}</DetailText>}
      {isScored ? (
        FORM_TYPES[task.type].showsVerdictCounts && <OutcomeBreakdown entries={entries} />
      ) : (
        <FormProgress items={template.items} answers={task.answers} />
      )}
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
  },
  facts: { flex: 1, minWidth: 120, gap: spacing.xs },
  breakdown: { gap: spacing.sm },
});
