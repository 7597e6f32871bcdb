import { useEffect } from 'react';

import { FORM_TYPES } from '../../domain/formTypes';
import { isTaskOpen } from '../../domain/tasks';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { RetakeButton } from '../examination/RetakeButton';
import { QueryFallback } from '../sync/QueryFallback';
import { StaleDataAlert } from '../sync/StaleDataAlert';
import { ScreenLayout, ScrollBody, StackHeader } from '../ui';
import { OpenTaskActions } from './OpenTaskActions';
import { ResultHeader } from './ResultHeader';
import { ResultReport } from './ResultReport';
import { ReviewView } from './ReviewView';

const PHOTO_POLL_INTERVAL_MS = 5_000;
const DRAFT_POLL_INTERVAL_MS = 15_000;

/** No live update announces an upload, or the further answers of a draft. */
function getPollInterval(task) {
  if (task?.pendingPhotoIds.length > 0) {
    return PHOTO_POLL_INTERVAL_MS;
  }
  return task?.status === 'draft' ? DRAFT_POLL_INTERVAL_MS : null;
}

function renderManagerActions(task) {
  if (isTaskOpen(task)) {
    return !task.cancelledAt && <OpenTaskActions task={task} />;
  }
  return (
    FORM_TYPES[task.type].isExamination &&
    task.passed === false &&
    !task.retake && <RetakeButton task={task} />
  );
}

/** A task as the server has it, with whatever the user may do to it as a manager. */
export function ServerResult({ taskId }) {
  const query = useServerQuery(endpoints.readTask, { taskId });
  const { data: task, refetch } = query;
  const pollIntervalMs = getPollInterval(task);

  useEffect(() => {
    const timer = pollIntervalMs ? setInterval(refetch, pollIntervalMs) : undefined;
    return () => clearInterval(timer);
  }, [pollIntervalMs, refetch]);

  if (!task) {
    return (
      <ScreenLayout header={<StackHeader title="Result" />}>
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </ScreenLayout>
    );
  }
  const reportProps = { task, header: <StaleDataAlert query={query} />, onRefresh: refetch };
  if (task.canReview && task.status === 'submitted') {
    return <ReviewView key={task.revision} {...reportProps} />;
  }
  return (
    <ScreenLayout
      header={<ResultHeader task={task} />}
      footer={task.canManage && renderManagerActions(task)}>
      <ResultReport template={task.template} {...reportProps} />
    </ScreenLayout>
  );
}
