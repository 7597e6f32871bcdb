import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applyChange } from '../../domain/changes';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { selectCurrentUser } from '../account/accountSlice';
import { sortWrites } from '../queue/queueSlice';

export function createWritesSelector(type) {
  return createSelector(
    [state => state.queue.writes],
    writes => sortWrites(writes).filter(write => write.type === type),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

/**
 * Creates a selector for the records of `type` with their queued writes applied. A failed write is
 * applied only to a record that the server lacks, which it alone describes.
 */
export function createRecordsSelector(type, buildBlankRecord) {
  return createSelector(
    [
      state => state.records[RECORD_TYPES[type].collection],
      createWritesSelector(type),
      selectCurrentUser,
    ],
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
