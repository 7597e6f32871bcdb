import { createSelector } from '@reduxjs/toolkit';

import { BLANK_TECH_REQUEST, isTechRequestClosed } from '../../domain/techRequests';
import { selectUsersById } from '../directory/directorySelectors';
import { createRecordsSelector } from '../records/recordSelectors';

/** @import { TechRequest } from '../../domain/types' */

function buildBlankTechRequest(user, write) {
  return {
    ...BLANK_TECH_REQUEST,
    status: 'new',
    conflicts: [],
    assigneeId: null,
    authorId: user.id,
    authorName: user.displayName,
    createdAt: write.queuedAt,
  };
}

/** @type {(state: object) => TechRequest[]} */
export const selectTechRequests = createSelector(
  [createRecordsSelector('techRequest', buildBlankTechRequest), selectUsersById],
  (requests, usersById) =>
    requests.map(request => ({
      ...request,
      assigneeName:
        request.assigneeId && (usersById[request.assigneeId]?.displayName ?? request.assigneeName),
      closedAt: isTechRequestClosed(request) ? request.changedAt.status : null,
    })),
);

export function selectTechRequest(state, requestId) {
  return selectTechRequests(state).find(request => request.id === requestId);
}
