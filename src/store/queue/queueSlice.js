// Work that the server has not acknowledged.
//
// Edits merge into a record's "unsent" write, unless it is a submission. A "sent" write is
// immutable, because the server may have applied it under its id. A "failed" write is its record's
// only write, and stays until the user acts.
import { createSlice, original } from '@reduxjs/toolkit';
import { v4 as generateId } from 'uuid';

import { mergeChanges } from '../../domain/changes';
import { storePushResults } from '../sync/syncActions';

export function sortWrites(writes) {
  return Object.values(writes).sort((first, second) => first.sequence - second.sequence);
}

function listRecordWrites(state, recordId) {
  return sortWrites(original(state).writes).filter(write => write.recordId === recordId);
}

function mergeBodies(earlierBody, laterBody) {
  const concatenateField = name =>
    earlierBody[name] && { [name]: [...earlierBody[name], ...(laterBody[name] ?? [])] };
  return {
    ...earlierBody,
    ...laterBody,
    changes: mergeChanges(earlierBody.changes, laterBody.changes),
    ...concatenateField('notes'),
    ...concatenateField('breaks'),
  };
}

/** An edit after a refused submission reopens the form, which the user then submits again. */
function dropSubmission({ body: { submission, repeatedChanges, ...body }, ...write }) {
  return { ...write, body };
}

function replaceWrites(state, writes, writeId) {
  const body = writes.map(write => write.body).reduce(mergeBodies);
  writes.forEach(write => delete state.writes[write.writeId]);
  const { sequence } = writes[0];
  state.writes[writeId] = {
    ...writes.at(-1),
    writeId,
    sequence,
    state: 'unsent',
    error: null,
    body,
  };
}

function failWrite(state, { writeId, newWriteId, error }) {
  const writes = listRecordWrites(state, state.writes[writeId].recordId);
  if (writes.length > 1) {
    // The later edits may have fixed the cause, so all are tried together.
    replaceWrites(state, [dropSubmission(writes[0]), ...writes.slice(1)], newWriteId);
  } else {
    Object.assign(state.writes[writeId], { state: 'failed', error });
  }
}

function getNextSequence(state) {
  return (sortWrites(original(state).writes).at(-1)?.sequence ?? 0) + 1;
}

function appendWrite(state, write) {
  state.writes[write.writeId] = {
    ...write,
    sequence: getNextSequence(state),
    state: 'unsent',
    error: null,
  };
}

/**
 * A draft's changes are safe to repeat, so sent ones join the submission too, under its id. Sent
 * apart, they would count as a late draft if a colleague had submitted in the meantime.
 */
function mergeDraftsIntoSubmission(state, write) {
  const writes = listRecordWrites(state, write.recordId);
  const firstDraftIndex = writes.findLastIndex(({ body }) => body.submission) + 1;
  replaceWrites(state, [...writes.slice(firstDraftIndex), write], write.writeId);
}

function mergeIntoUnsentWrite(state, unsentWrite, write) {
  replaceWrites(state, [unsentWrite, write], unsentWrite.writeId);
}

function mergeIntoFailedWrite(state, failedWrite, write) {
  replaceWrites(state, [dropSubmission(failedWrite), write], write.writeId);
}

function addWriteId(payload) {
  return { payload: { ...payload, writeId: generateId() } };
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { writes: {}, photos: {} },
  reducers: {
    enqueueWrite: {
      prepare: addWriteId,
      reducer(state, { payload: write }) {
        const lastWrite = listRecordWrites(state, write.recordId).at(-1);
        if (lastWrite?.state === 'failed') {
          mergeIntoFailedWrite(state, lastWrite, write);
        } else if (!lastWrite || lastWrite.body.submission) {
          appendWrite(state, write);
        } else if (write.body.submission) {
          mergeDraftsIntoSubmission(state, write);
        } else if (lastWrite.state === 'unsent') {
          mergeIntoUnsentWrite(state, lastWrite, write);
        } else {
          appendWrite(state, write);
        }
      },
    },
    retryWrite: {
      prepare: addWriteId,
      reducer(state, { payload: { recordId, writeId } }) {
        const writes = listRecordWrites(state, recordId);
        if (writes[0]?.state === 'failed') {
          replaceWrites(state, writes, writeId);
        }
      },
    },
    discardWrite(state, { payload: writeId }) {
      delete state.writes[writeId];
    },
    markWritesSent(state, { payload: writeIds }) {
      for (const writeId of writeIds) {
        state.writes[writeId].state = 'sent';
      }
    },
    enqueuePhoto(state, { payload: { id, type, recordId, itemId } }) {
      state.photos[id] = { id, type, recordId, itemId, error: null };
    },
    setPhotoError(state, { payload: { id, error } }) {
      if (state.photos[id]) {
        state.photos[id].error = error;
      }
    },
    dequeuePhoto(state, { payload: id }) {
      delete state.photos[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(storePushResults, (state, { payload: results }) => {
      for (const result of results.filter(({ writeId }) => state.writes[writeId])) {
        if (result.error) {
          failWrite(state, result);
        } else {
          delete state.writes[result.writeId];
        }
      }
    }),
});

export const {
  dequeuePhoto,
  discardWrite,
  enqueuePhoto,
  enqueueWrite,
  markWritesSent,
  retryWrite,
  setPhotoError,
} = queueSlice.actions;
