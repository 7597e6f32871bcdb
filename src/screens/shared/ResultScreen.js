import { useSelector } from 'react-redux';

import { ResultHeader } from '../../components/result/ResultHeader';
import { ResultReport } from '../../components/result/ResultReport';
import { ServerResult } from '../../components/result/ServerResult';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { AppButton, ScreenLayout } from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { hasManagerRole } from '../../domain/roles';
import { acceptsResponse, isTaskOpen } from '../../domain/tasks';
import { useRuntime } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectTask, selectTaskTemplate } from '../../store/tasks/taskSelectors';

function getFillLabel(task) {
  if (FORM_TYPES[task.type].collectsResponses) {
    return !task.parentTaskId && acceptsResponse(task) && 'Next customer';
  }
  return isTaskOpen(task) && (task.submittedAt ? 'Edit answers' : 'Open task');
}

/** Params: taskId; isFromQueue; isManaging, which shows even the user's own task as a manager. */
export function ResultScreen({ navigation, route }) {
  const { taskId, isFromQueue, isManaging } = route.params;
  const isManager = hasManagerRole(useCurrentUser());
  const { requestSync } = useRuntime();
  const task = useSelector(state => selectTask(state, taskId));
  const template = useSelector(state => selectTaskTemplate(state, taskId));

  const hasOtherVersions = Boolean(task?.snapshotCount > 1 || task?.answersDiffer);
  // A manager's phone holds the tasks that they share with their staff.
  const mayReview =
    isManager &&
    task?.completionMode === 'any' &&
    task.status === 'submitted' &&
    !task.isSubmissionPending;
  const detail = useServerQuery(
    endpoints.readTask,
    { taskId },
    { skip: !hasOtherVersions && !mayReview },
  );

  if (!task || isFromQueue || isManaging || (mayReview && detail.data?.canReview)) {
    return <ServerResult key={taskId} taskId={taskId} />;
  }
  const fillLabel = getFillLabel(task);
  return (
    <ScreenLayout
      header={<ResultHeader task={task} />}
      footer={
        fillLabel && (
          <AppButton label={fillLabel} onPress={() => navigation.replace('TaskFill', { taskId })} />
        )
      }>
      <ResultReport
        task={{ ...task, snapshots: task.isSubmissionPending ? [] : detail.data?.snapshots }}
        template={template}
        header={<SyncBanner />}
        onRefresh={requestSync}
      />
    </ScreenLayout>
  );
}
