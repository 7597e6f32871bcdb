import { PRIORITIES } from '../../config/labels';
import { isTechRequestOverdue, needsAssignee } from '../../domain/techRequests';
import { formatDayAndTime } from '../../utils/formatDates';
import { DetailText, InfoBadge, InlineGroup } from '../ui';

/** Marks what is unusual about a request, after `children`. */
export function TechRequestBadges({ request, now, children }) {
  const { label, color } = PRIORITIES[request.priority];
  return (
    <InlineGroup>
      {children}
      {request.priority !== 'normal' && <InfoBadge label={`${label} priority`} color={color} />}
      {isTechRequestOverdue(request, now) && <InfoBadge label="Overdue" color="error" />}
      {request.assigneeId && needsAssignee(request) && (
        <InfoBadge label="Assignee deactivated" color="warning" />
      )}
      {request.isPending && <InfoBadge label="Not sent yet" color="warning" />}
      {request.dueAt && !request.closedAt && (
        <DetailText>{`Due ${formatDayAndTime(request.dueAt, now)}`}</DetailText>
      )}
    </InlineGroup>
  );
}
