import { useNavigation } from '@react-navigation/native';

import { needsAssignee } from '../../domain/techRequests';
import { useNow } from '../../hooks/useNow';
import { formatFinding } from '../../utils/formatAnswers';
import { formatInstant } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { formatTaskLabel, joinDetails } from '../../utils/formatText';
import { IconTile, InfoBadge, ListRow, ListSection } from '../ui';

function UrgentTaskRow({ task, findings }) {
  const now = useNow();
  const navigation = useNavigation();
  return (
    <ListRow
      title={
        findings.length > 0 ? formatFinding(findings[0]) : `${task.templateName}: critical failure`
      }
      subtitle={joinDetails(
        findings.length > 1 && `And ${findings.length - 1} more`,
        formatTaskLabel(task) || task.departmentName,
        task.assigneeName,
        formatInstant(task.submittedAt, now),
      )}
      leading={<IconTile icon="alert-octagon-outline" color="error" />}
      onPress={() => navigation.navigate('Result', { taskId: task.id, isManaging: true })}
    />
  );
}

function WaitingRequestsRow({ requests }) {
  const navigation = useNavigation();
  const unassignedCount = requests.filter(needsAssignee).length;
  const overdueCount = requests.length - unassignedCount;
  const leading = (
    <IconTile
      icon="wrench-outline"
      color={requests.some(({ priority }) => priority === 'high') ? 'error' : 'warning'}
    />
  );
  return requests.length === 1 ? (
    <ListRow
      title={requests[0].title}
      subtitle={joinDetails(
        overdueCount > 0 ? 'Overdue request' : 'Request to assign',
        requests[0].location,
      )}
      leading={leading}
      onPress={() => navigation.navigate('TechRequestDetail', { requestId: requests[0].id })}
    />
  ) : (
    <ListRow
      title={`${requests.length} requests`}
      subtitle={joinDetails(
        unassignedCount > 0 && `${unassignedCount} to assign`,
        overdueCount > 0 && `${overdueCount} overdue`,
      )}
      leading={leading}
      onPress={() => navigation.navigate('WaitingTechRequests')}
    />
  );
}

/** `teamDay` is undefined until it has loaded. */
export function NeedsYouSection({ teamDay, requests, waitingCount }) {
  const navigation = useNavigation();
  const { urgentTasks = [], reviewCount, failedReviewCount, flaggedShiftCount } = teamDay ?? {};
  return (
    <ListSection title="Needs you">
      {teamDay && waitingCount === 0 && (
        <ListRow
          title="Nothing right now"
          subtitle="No findings, requests or shifts are waiting"
          leading={<IconTile icon="check" color="success" />}
        />
      )}
      {urgentTasks.map(entry => (
        <UrgentTaskRow key={entry.task.id} {...entry} />
      ))}
      {requests.length > 0 && <WaitingRequestsRow requests={requests} />}
      <ListRow
        title="Review queue"
        subtitle={
          reviewCount === 0
            ? 'Nothing to review'
            : failedReviewCount > 0 && `${failedReviewCount} with failed items`
        }
        leading={<IconTile icon="inbox-outline" />}
        trailing={reviewCount > 0 && <InfoBadge label={reviewCount} color="primary" />}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      {flaggedShiftCount > 0 && (
        <ListRow
          title={`${formatCount(flaggedShiftCount, 'shift')} to check`}
          leading={<IconTile icon="timer-alert-outline" color="warning" />}
          onPress={() => navigation.navigate('TeamShifts')}
        />
      )}
    </ListSection>
  );
}
