import { shallowEqual, useSelector } from 'react-redux';

import { findReturnReview } from '../../domain/tasks';
import { selectFailedWrite } from '../../store/queue/queueSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { describeWriteError } from '../sync/pendingDescriptions';
import { InlineAlert } from '../ui';
import { ReviewAlert } from './ReviewAlert';

/** What the assignee must know before filling in the form. */
export function TaskAlerts({ task, items }) {
  const writeError = useSelector(state => selectFailedWrite(state, task.id)?.error);
  const review = useSelector(state => findReturnReview(selectTask(state, task.id)), shallowEqual);
  return (
    <>
      {writeError && (
        <InlineAlert
          title="Your changes could not be sent"
          message={describeWriteError(writeError, { items })}
        />
      )}

      <ReviewAlert review={review} />
    </>
  );
}
