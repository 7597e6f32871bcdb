import * as endpoints from '../../services/endpoints';
import { callEndpoint } from './serverApi';

export function checkAssignmentExists(assignmentId) {
  return async dispatch => {
    const { items } = await dispatch(callEndpoint(endpoints.listTasks, { assignmentId, limit: 1 }));
    return items.length > 0;
  };
}

export function checkUserExists(userId) {
  return async dispatch => {
    try {
      await dispatch(callEndpoint(endpoints.readUser, { userId }));
      return true;
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      return false;
    }
  };
}
