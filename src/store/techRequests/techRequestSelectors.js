import { createSelector } from '@reduxjs/toolkit';

import {
  BLANK_TECH_REQUEST,
  isTechRequestClosed,
  listQueuedActivity,
  sortTechRequests,
} from '../../domain/techRequests';
import { selectCurrentUser } from '../account/accountSlice';
import { selectUsersById } from '../directory/directorySelectors';
import { createRecordsSelector, createWritesSelector } from '../records/recordSelectors';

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
    activity: [
      {
        id: 'raised',
        kind: 'raised',
        createdAt: write.queuedAt,
        author: { name: user.displayName },
      },
    ],
  };
}

/** @type {(state: object) => TechRequest[]} */
export const selectTechRequests = createSelector(
  [
    createRecordsSelector('techRequest', buildBlankTechRequest),
    createWritesSelector('techRequest'),
    selectCurrentUser,
    selectUsersById,
  ],
  (requests, writes, user, usersById) =>
    requests.map(request => {
      const assignee = usersById[request.assigneeId];
      const queuedActivity = writes
        .filter(write => write.recordId === request.id && write.state !== 'failed')
        .flatMap(write => listQueuedActivity(write.body, user, usersById));
      return {
        ...request,
        assigneeName: request.assigneeId && (assignee?.displayName ?? request.assigneeName),
        isAssigneeDeactivated: assignee ? !assignee.active : request.isAssigneeDeactivated,
        closedAt: isTechRequestClosed(request) ? request.changedAt.status : null,
        activity: [...request.activity, ...queuedActivity],
      };
    }),
);

export const selectAssignedTechRequests = createSelector(
  [selectTechRequests, selectCurrentUser],
  (requests, user) =>
    sortTechRequests(
      requests.filter(request => request.assigneeId === user.id && !isTechRequestClosed(request)),
    ),
);

export function selectTechRequest(state, requestId) {
  return selectTechRequests(state).find(request => request.id === requestId);
}
