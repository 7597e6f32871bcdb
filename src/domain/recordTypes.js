import { hasCertificate } from './examinations';
import { isShiftOpen } from './shifts';
import { isTaskFinished } from './taskWindows';
import { isTechRequestClosed } from './techRequests';

/** The record types that the queue can write to, by the `type` of their writes. */
export const RECORD_TYPES = {
  task: {
    collection: 'tasks',
    isClosed: (task, time) => isTaskFinished(task, time) && !hasCertificate(task),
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
