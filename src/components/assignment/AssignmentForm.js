import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectDepartmentOptions, selectTemplate } from '../../store/directory/directorySelectors';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { OfflineAlert } from '../sync/OfflineAlert';
import { FormField, FormInput, FormLayout, InlineAlert, ListSection } from '../ui';
import { describeAssignment } from './assignmentText';
import { convertToRequests, countAssignees } from './assignmentValues';
import { AudienceField } from './AudienceField';
import { CompletionModeField } from './CompletionModeField';
import { SubjectRow } from './SubjectRow';
import { TemplateField } from './TemplateField';
import { TimingFields } from './TimingFields';

const EDIT_NOTE = 'Changes apply to tasks not yet due. Started work is kept.';

function getSubmitLabel({ isRule, freq, assigneeCount }) {
  if (freq !== 'none') {
    return isRule ? 'Save schedule' : 'Create schedule';
  }
  return assigneeCount > 0 ? `Assign to ${formatPeopleCount(assigneeCount)}` : 'Assign';
}

/** A new assignment or, with `isRule`, an existing schedule. It calls `onSubmit(requests)`. */
export function AssignmentForm({ title, initialValues, isRule, onSubmit }) {
  const now = useNow();
  const departments = useServerList(endpoints.listDepartments, { limit: limits.MAX_PAGE_SIZE });
  const departmentOptions = useSelector(selectDepartmentOptions);
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const values = useWatch({ control });
  const formType = FORM_TYPES[useSelector(state => selectTemplate(state, values.templateId))?.type];
  const assigneeCount = countAssignees(values.audience, departments.items);
  const isForPeople = values.audience.mode === 'people';
  const canShare =
    !formType?.isExamination &&
    (assigneeCount > (isForPeople ? 1 : 0) || initialValues.completionMode === 'any');
  const audienceRules = {
    validate: audience =>
      countAssignees(audience, departments.items) > 0 || 'Choose at least one person.',
  };
  const summary =
    assigneeCount > 0 &&
    (!canShare || values.completionMode) &&
    describeAssignment(convertToRequests(values, canShare), {
      assigneeCount,
      assigneeName: isForPeople ? values.audience.people[0].displayName : undefined,
      now,
    });

  return (
    <FormLayout
      title={title}
      form={form}
      summary={
        summary && <InlineAlert color="primary" icon="calendar-sync-outline" message={summary} />
      }
      submitLabel={getSubmitLabel({ isRule, freq: values.freq, assigneeCount })}
      onSubmit={submittedValues => onSubmit(convertToRequests(submittedValues, canShare))}>
      <OfflineAlert message="You are offline. Assigning needs a connection." />
      {isRule && <InlineAlert color="neutral" icon="information-outline" message={EDIT_NOTE} />}
      <FormField
        component={TemplateField}
        control={control}
        name="templateId"
        rules={{ required: 'Choose a template.' }}
        isFixed={isRule}
      />
      <FormField
        component={AudienceField}
        control={control}
        name="audience"
        rules={audienceRules}
        departments={departments}
        isSingleDepartment={isRule}
      />
      {canShare && (
        <FormField
          component={CompletionModeField}
          control={control}
          name="completionMode"
          rules={{ required: 'Choose who must do it.' }}
          assigneeCount={assigneeCount}
        />
      )}
      <TimingFields control={control} values={values} isRule={isRule} />
      {formType?.hasSubject && departmentOptions.length > 0 && (
        <ListSection>
          <FormField
            component={SubjectRow}
            control={control}
            name="subjectDepartmentId"
            formType={formType}
          />
        </ListSection>
      )}
      <FormInput
        control={control}
        name="label"
        label="Label"
        placeholder="Optional. For example, Forklift 2"
        maxLength={limits.MAX_NAME_LENGTH}
      />
    </FormLayout>
  );
}
