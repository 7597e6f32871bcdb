import { hasManagerRole } from './roles';

/** @import { TechRequest, User } from './types' */

export const BLANK_TECH_REQUEST = Object.freeze({
  title: '',
  location: '',
  priority: 'normal',
  description: '',
  photoIds: [],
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
