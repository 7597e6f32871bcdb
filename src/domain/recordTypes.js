import { isShiftOpen } from './shifts';
import { isTaskOpen } from './tasks';
import { isTaskMissed } from './taskWindows';
import { isTechRequestClosed } from './techRequests';

/** The record types that the queue can write to, by the `type` of their writes. */
export const RECORD_TYPES = {
  task: {
    collection: 'tasks',
    isClosed: (task, time) =>
      Boolean(task.cancelledAt) || !isTaskOpen(task) || isTaskMissed(task, time),
    uploadField: 'taskId',
  },
  shift: {
    collection: 'shifts',
    isClosed: shift => !isShiftOpen(shift),
  },
  techRequest: {
    collection: 'requests',
    isClosed: isTechRequestClosed,
    uploadField: 'requestId',
  },
};
