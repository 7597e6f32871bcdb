export const BLANK_REQUEST = Object.freeze({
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

export function isRequestClosed(request) {
  return CLOSED_STATUSES.includes(request.status);
}

export function canEditRequest(user, request) {
  return user.role !== 'employee' || (request.authorId === user.id && request.status === 'new');
}

export function listNextStatuses(user, request) {
  if (user.role !== 'employee') {
    return MANAGER_TRANSITIONS[request.status];
  }
  return (request.assigneeId === user.id && ASSIGNEE_TRANSITIONS[request.status]) || [];
}

/** Open requests are ordered by priority; then the latest comes first. */
export function sortRequests(requests) {
  const getRank = request =>
    isRequestClosed(request) ? 0 : PRIORITY_ORDER.indexOf(request.priority);
  const getTime = request => Date.parse(request.closedAt ?? request.createdAt);
  return [...requests].sort(
    (first, second) => getRank(first) - getRank(second) || getTime(second) - getTime(first),
  );
}
