import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { convertToOptions, FREQUENCY_LABELS } from '../../config/labels';
import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { useAdapters } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectOrganisation } from '../../store/account/accountSlice';
import { selectTemplate } from '../../store/directory/directorySelectors';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { OfflineAlert } from '../sync/OfflineAlert';
import { FormField, FormInput, FormLayout, InlineAlert, SegmentedInput } from '../ui';
import { describeAssignment } from './assignmentText';
import { convertToRequest, countAssignees } from './assignmentValues';
import { AudienceField } from './AudienceField';
import { DeadlineField } from './DeadlineField';
import { TemplateField } from './TemplateField';
import { WeekdayPicker } from './WeekdayPicker';

const COMPLETION_MODES = convertToOptions({ all: 'Everyone', any: 'Any one of them' });
const FREQUENCIES = convertToOptions(FREQUENCY_LABELS);
const WEEKDAY_RULES = { validate: weekdays => weekdays.length > 0 || 'Choose at least one day.' };

/** A new assignment or, with `isRule`, an existing schedule. `onSubmit` gets the request body. */
export function AssignmentForm({ title, initialValues, isRule, onSubmit }) {
  const now = useNow();
  const organisationZone = useSelector(selectOrganisation)?.timeZone;
  const isInOtherZone = useAdapters().locale.getTimeZone() !== organisationZone;
  const departments = useServerList(endpoints.listDepartments, { limit: limits.MAX_PAGE_SIZE });
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const values = useWatch({ control });
  const template = useSelector(state => selectTemplate(state, values.templateId));
  const assigneeCount = countAssignees(values.audience, departments.items);
  const isRecurring = values.freq !== 'none';

  const audienceRules = {
    validate: audience =>
      countAssignees(audience, departments.items) > 0 || 'Choose at least one person.',
  };
  const assignLabel =
    assigneeCount > 0 ? `Assign to ${formatPeopleCount(assigneeCount)}` : 'Assign';
  const newDeadlineLabel = isRecurring ? 'First deadline' : 'Deadline';
  const summary = describeAssignment(convertToRequest(values), {
    assigneeCount,
    assigneeName:
      values.audience.mode === 'people' ? values.audience.people[0]?.displayName : undefined,
    formLabel: FORM_TYPES[template?.type]?.label ?? 'task',
    now,
  });

  return (
    <FormLayout
      title={title}
      form={form}
      summary={
        assigneeCount > 0 && (
          <InlineAlert color="primary" icon="calendar-sync-outline" message={summary} />
        )
      }
      submitLabel={isRule ? 'Save schedule' : assignLabel}
      onSubmit={submittedValues => onSubmit(convertToRequest(submittedValues))}>
      <OfflineAlert message="You are offline. Assigning needs a connection." />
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
        departments={departments.data && departments.items}
        isRecurring={isRecurring}
      />
      {(assigneeCount > 1 || values.completionMode === 'any') && (
        <FormField
          component={SegmentedInput}
          control={control}
          name="completionMode"
          label="Who must do it"
          options={COMPLETION_MODES}
        />
      )}
      <DeadlineField
        control={control}
        title="When"
        otherTimeZone={isRecurring && isInOtherZone ? organisationZone : undefined}
        dateLabel={isRule ? 'Next deadline' : newDeadlineLabel}
      />
      <FormField
        component={SegmentedInput}
        control={control}
        name="freq"
        label="Repeat"
        options={isRule ? FREQUENCIES.slice(1) : FREQUENCIES}
      />
      {values.freq === 'daily' && (
        <FormField
          component={WeekdayPicker}
          control={control}
          name="weekdays"
          rules={WEEKDAY_RULES}
        />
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
