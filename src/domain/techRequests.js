import { hasManagerRole } from './roles';
import { foldText } from './textFolding';

/** @import { Task, TechRequest, User } from './types' */

export const BLANK_TECH_REQUEST = Object.freeze({
  title: '',
  location: '',
  priority: 'normal',
  description: '',
  photoIds: [],
  dueAt: null,
});

const CLOSED_STATUSES = ['done', 'rejected'];
const PRIORITY_ORDER = ['high', 'normal', 'low'];
const ASSIGNEE_TRANSITIONS = { new: ['in_progress', 'done'], in_progress: ['done'] };
const MANAGER_TRANSITIONS = {
  new: ['in_progress', 'done', 'rejected'],
  in_progress: ['done', 'rejected'],
  done: ['new'],
  rejected: ['new'],
};

/** @param {TechRequest} request */
export function isTechRequestClosed(request) {
  return CLOSED_STATUSES.includes(request.status);
}

/** @param {TechRequest} request */
export function isTechRequestOverdue(request, now) {
  return !isTechRequestClosed(request) && Date.parse(request.dueAt) < now;
}

/** @param {TechRequest} request */
export function needsAssignee(request) {
  return !isTechRequestClosed(request) && (!request.assigneeId || request.isAssigneeDeactivated);
}

/** @param {TechRequest} request */
export function needsManager(request, now) {
  return needsAssignee(request) || isTechRequestOverdue(request, now);
}

/** @param {Task} task */
export function getReportingDepartmentId(task) {
  return task.subjectDepartmentId ?? task.departmentId;
}

/**
 * The request raised from this item of `task`, or else an open one about the same thing.
 *
 * @param {TechRequest[]} requests
 * @param {Task} task
 */
export function findItemRequest(requests, task, itemId) {
  const candidates = requests.filter(request => request.itemId === itemId);
  return (
    candidates.find(request => request.taskId === task.id) ??
    candidates.find(
      request =>
        !isTechRequestClosed(request) &&
        request.source?.templateId === task.templateId &&
        request.departmentId === getReportingDepartmentId(task) &&
        foldText(request.source.label) === foldText(task.label),
    )
  );
}

/**
 * The entries that the server will add to a request's activity for a queued write.
 *
 * @param {User} user
 */
export function listQueuedActivity({ changes, notes = [] }, user, usersById) {
  const changeEntries = changes
    .filter(change => 'status' in change || 'assigneeId' in change)
    .map(({ changedAt, status, assigneeId }) => ({
      id: `${changedAt}:${status}`,
      kind: status ? 'status' : 'assigned',
      createdAt: changedAt,
      status,
      assigneeName: usersById[assigneeId]?.displayName,
    }));
  return [...changeEntries, ...notes].map(entry => ({
    kind: 'note',
    author: { name: user.displayName },
    isApplied: true,
    text: '',
    photoIds: [],
    ...entry,
  }));
}

/**
 * @param {User} user
 * @param {TechRequest} request
 */
export function canEditTechRequest(user, request) {
  return hasManagerRole(user) || (request.authorId === user.id && request.status === 'new');
}

/**
 * @param {User} user
 * @param {TechRequest} request
 */
export function listNextStatuses(user, request) {
  if (hasManagerRole(user)) {
    return MANAGER_TRANSITIONS[request.status];
  }
  return (request.assigneeId === user.id && ASSIGNEE_TRANSITIONS[request.status]) || [];
}

/**
 * Open requests are ordered by priority; then the latest comes first.
 *
 * @param {TechRequest[]} requests
 */
export function sortTechRequests(requests) {
  const getRank = request =>
    isTechRequestClosed(request) ? 0 : PRIORITY_ORDER.indexOf(request.priority);
  const getTime = request => Date.parse(request.closedAt ?? request.createdAt);
  return [...requests].sort(
    (first, second) => getRank(first) - getRank(second) || getTime(second) - getTime(first),
  );
}
