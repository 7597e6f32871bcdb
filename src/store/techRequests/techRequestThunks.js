import { v4 as generateId } from 'uuid';

import { queueFieldEdit, updatePhotoQueue } from '../queue/queueThunks';

/** @import { TechRequest } from '../../domain/types' */

/** @param {TechRequest} request */
export function updateTechRequest(request, fields) {
  return dispatch => {
    dispatch(queueFieldEdit('techRequest', request, fields));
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
