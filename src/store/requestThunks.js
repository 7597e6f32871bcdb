import { v4 as generateId } from 'uuid';

import { enqueuePhoto } from './queueSlice';
import { queueFieldEdit } from './queueThunks';

export function updateRequest(request, fields) {
  return dispatch => {
    dispatch(queueFieldEdit('techRequest', request, fields));
    const newPhotoIds = fields.photoIds?.filter(id => !request.photoIds.includes(id)) ?? [];
    newPhotoIds.forEach(id =>
      dispatch(enqueuePhoto({ id, type: 'techRequest', recordId: request.id })),
    );
  };
}

export function createRequest(fields) {
  return updateRequest({ id: generateId(), photoIds: [] }, fields);
}
