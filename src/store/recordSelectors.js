// Screens read shifts and requests with their queued writes applied.
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applyChange } from '../domain/changes';
import { isShiftOpen } from '../domain/shifts';
import { BLANK_REQUEST, isRequestClosed } from '../domain/techRequests';
import { selectCurrentUser } from './accountSlice';
import { selectUsersById } from './directorySelectors';
import { sortWrites } from './queueSlice';
import { RECORD_TYPES } from './recordTypes';

const BLANK_SHIFT = { end: null, breakMinutes: 0, breakStartedAt: null, corrections: [] };

/** A failed write is applied only to a record that the server lacks, which it alone describes. */
function createRecordsSelector(type, buildBlankRecord) {
  const selectWrites = createSelector(
    [state => state.queue.writes],
    writes => sortWrites(writes).filter(write => write.type === type),
    {
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
  return createSelector(
    [state => state.records[RECORD_TYPES[type].collection], selectWrites, selectCurrentUser],
    (serverRecords, writes, user) => {
      const records = { ...serverRecords };
      for (const write of writes.filter(
        ({ state, recordId }) => state !== 'failed' || !serverRecords[recordId],
      )) {
        const record = records[write.recordId] ?? {
          ...buildBlankRecord(user, write),
          id: write.recordId,
          changedAt: {},
        };
        records[write.recordId] = {
          ...write.body.changes.reduce(applyChange, record),
          isPending: true,
        };
      }
      return Object.values(records);
    },
  );
}

export const selectShifts = createSelector(
  [createRecordsSelector('shift', () => BLANK_SHIFT)],
  shifts => [...shifts].sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
);

export function selectOpenShift(state) {
  return selectShifts(state).find(isShiftOpen);
}

function buildBlankRequest(user, write) {
  return {
    ...BLANK_REQUEST,
    status: 'new',
    assigneeId: null,
    authorId: user.id,
    authorName: user.displayName,
    createdAt: write.queuedAt,
  };
}

export const selectRequests = createSelector(
  [createRecordsSelector('techRequest', buildBlankRequest), selectUsersById],
  (requests, usersById) =>
    requests.map(request => ({
      ...request,
      assigneeName:
        request.assigneeId && (usersById[request.assigneeId]?.displayName ?? request.assigneeName),
      closedAt: isRequestClosed(request) ? request.changedAt.status : null,
    })),
);

export function selectRequest(state, requestId) {
  return selectRequests(state).find(request => request.id === requestId);
}
