import { callEndpoint } from './serverApi';

export function checkAssignmentExists(assignmentId) {
  return async dispatch => {
    const { pages } = await dispatch(callEndpoint('listTeamTasks', { assignmentId, limit: 1 }));
    return pages[0].items.length > 0;
  };
}

export function checkUserExists(userId) {
  return async dispatch => {
    try {
      await dispatch(callEndpoint('getUser', userId));
      return true;
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      return false;
    }
  };
}
