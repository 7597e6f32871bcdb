import { isShiftOpen } from '../domain/shifts';
import { isTaskOpen } from '../domain/tasks';
import { isTechRequestClosed } from '../domain/techRequests';

/** The record types that the queue can write to, by the `type` of their writes. */
export const RECORD_TYPES = {
  task: {
    collection: 'tasks',
    isClosed: task => Boolean(task.cancelledAt) || !isTaskOpen(task),
    uploadField: 'taskId',
    getPhotoIds: task => task.answers.flatMap(answer => answer.photoIds),
  },
  shift: {
    collection: 'shifts',
    isClosed: shift => !isShiftOpen(shift),
  },
  techRequest: {
    collection: 'requests',
    isClosed: isTechRequestClosed,
    uploadField: 'requestId',
    getPhotoIds: request => request.photoIds,
  },
};
