import { v4 as generateId } from 'uuid';

import { queueFieldEdit, updatePhotoQueue } from './queueThunks';

export function updateRequest(request, fields) {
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

export function createRequest(fields) {
  return updateRequest({ id: generateId(), photoIds: [] }, fields);
}
