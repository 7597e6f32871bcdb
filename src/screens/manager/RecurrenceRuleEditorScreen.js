import { AssignmentForm } from '../../components/assignment/AssignmentForm';
import { convertRuleToValues } from '../../components/assignment/assignmentValues';
import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { showMessage } from '../../utils/showMessage';

export function RecurrenceRuleEditorScreen({ route }) {
  const { rule } = route.params;
  const updateRule = useEndpoint(endpoints.updateRule);

  async function saveRule([{ templateId, assigneeIds = [], ...settings }]) {
    // The form shows neither inactive assignees, nor those named beside a department.
    const shownIds = rule.departmentId ? [] : rule.assignees.map(({ id }) => id);
    const keepsMode = Boolean(settings.departmentId) === Boolean(rule.departmentId);
    const hiddenIds = keepsMode ? rule.assigneeIds.filter(id => !shownIds.includes(id)) : [];
    await updateRule({ ...settings, assigneeIds: [...assigneeIds, ...hiddenIds], ruleId: rule.id });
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
