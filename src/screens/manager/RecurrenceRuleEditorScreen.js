import { AssignmentForm } from '../../components/assignment/AssignmentForm';
import { convertRuleToValues } from '../../components/assignment/assignmentValues';
import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { showMessage } from '../../utils/showMessage';

export function RecurrenceRuleEditorScreen({ route }) {
  const { rule } = route.params;
  const updateRule = useEndpoint(endpoints.updateRule);

  async function saveRule({ templateId, ...settings }) {
    await updateRule({ ...settings, ruleId: rule.id });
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
