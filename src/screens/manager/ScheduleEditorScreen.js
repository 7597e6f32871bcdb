import { AssignmentForm } from '../../components/assignment/AssignmentForm';
import { convertRuleToValues } from '../../components/assignment/assignmentValues';
import { useEndpoint } from '../../hooks/useEndpoint';
import { showMessage } from '../../utils/showMessage';

export function ScheduleEditorScreen({ route }) {
  const { rule } = route.params;
  const updateRule = useEndpoint('updateRule');

  async function saveRule(request) {
    await updateRule({ ...request, id: rule.id });
    showMessage('Schedule saved');
  }

  return (
    <AssignmentForm
      title="Edit schedule"
      isRule
      initialValues={convertRuleToValues(rule)}
      onSubmit={saveRule}
    />
  );
}
