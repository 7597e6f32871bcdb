import { v4 as generateId } from 'uuid';

import { queueEdit, queueFieldEdit, updatePhotoQueue } from '../queue/queueThunks';

/** @import { TechRequest } from '../../domain/types' */

/** @param {TechRequest} request */
export function updateTechRequest(request, fields) {
  return dispatch => {
    const body = fields.source && { sourceValue: fields.source.answer.value };
    dispatch(queueFieldEdit('techRequest', request, fields, body));
    dispatch(
      updatePhotoQueue(
        { type: 'techRequest', recordId: request.id },
        request.photoIds,
        fields.photoIds,
      ),
    );
  };
}

export function createTechRequest(fields) {
  return updateTechRequest({ id: generateId(), photoIds: [] }, fields);
}

/** @param {TechRequest} request */
export function changeTechRequestStatus(request, status) {
  return queueFieldEdit('techRequest', request, { status }, { baseRevision: request.revision });
}

export function addTechRequestNote(requestId, { text, photoIds }) {
  return dispatch => {
    dispatch(
      queueEdit('techRequest', requestId, now => ({
        notes: [{ id: generateId(), text, photoIds, createdAt: now.toISOString() }],
      })),
    );
    dispatch(updatePhotoQueue({ type: 'techRequest', recordId: requestId }, [], photoIds));
  };
}
