import { AssignmentForm } from '../../components/assignment/AssignmentForm';
import { createInitialValues } from '../../components/assignment/assignmentValues';
import { useCreateEndpoint } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import * as endpoints from '../../services/endpoints';
import { checkAssignmentExists } from '../../store/api/existenceThunks';
import { formatCount, formatPeopleCount } from '../../utils/formatNumbers';
import { showMessage } from '../../utils/showMessage';

/** Optional params prefill the form: templateId, people and label. */
export function AssignScreen({ route }) {
  const now = useNow();
  const createAssignment = useCreateEndpoint(endpoints.createAssignment, checkAssignmentExists);

  async function assignTasks(requests) {
    const tasks = (await createAssignment(...requests)).flatMap(({ items }) => items);
    const assigneeCount = tasks.reduce((sum, task) => sum + (task.memberIds.length || 1), 0);
    showMessage(
      requests[0].freq === 'none'
        ? `Assigned to ${formatPeopleCount(assigneeCount)}`
        : `${formatCount(requests.length, 'schedule')} created`,
    );
  }

  return (
    <AssignmentForm
      title="Assign a task"
      initialValues={createInitialValues(route.params ?? {}, now)}
      onSubmit={assignTasks}
    />
  );
}
