import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { OptionalDeadlineField } from '../../components/techRequests/OptionalDeadlineField';
import { PhotosField } from '../../components/techRequests/PhotosField';
import { SourceSection } from '../../components/techRequests/SourceSection';
import { useTechRequestDraft } from '../../components/techRequests/useTechRequestDraft';
import { FormField, FormInput, FormLayout, SegmentedInput } from '../../components/ui';
import { PRIORITIES } from '../../config/labels';
import limits from '../../domain/limits.json';
import { hasManagerRole } from '../../domain/roles';
import { BLANK_TECH_REQUEST } from '../../domain/techRequests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createTechRequest, updateTechRequest } from '../../store/techRequests/techRequestThunks';
import { pickChangedFields } from '../../utils/collections';
import { createRequiredRule } from '../../utils/formRules';
import { showMessage } from '../../utils/showMessage';

const PRIORITY_OPTIONS = Object.entries(PRIORITIES).map(([value, { label }]) => ({ value, label }));

/** Optional params: the `request` to edit, or the `initialValues` of a new one. */
export function TechRequestEditorScreen({ route }) {
  const { request, initialValues } = route.params ?? {};
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: request ?? { ...BLANK_TECH_REQUEST, ...initialValues } });
  const { control } = form;
  const isManager = hasManagerRole(useCurrentUser());
  const source = (request ?? initialValues)?.source;
  const discardDraft = useTechRequestDraft(
    form,
    request?.id ?? ['new', initialValues?.taskId, initialValues?.itemId].join(':'),
  );

  function saveTechRequest(values) {
    dispatch(
      request
        ? updateTechRequest(request, pickChangedFields(request, values))
        : createTechRequest(values),
    );
    discardDraft();
    showMessage(request ? 'Changes saved' : 'Request created');
  }

  return (
    <FormLayout
      title={request ? 'Edit request' : 'New request'}
      form={form}
      submitLabel={request ? 'Save changes' : 'Send request'}
      onSubmit={saveTechRequest}
      onDiscard={discardDraft}>
      <OfflineAlert message="You are offline. This will be sent when you are back online." />
      {source && <SourceSection source={source} />}
      <FormInput
        control={control}
        name="title"
        label="Title"
        placeholder="What is wrong?"
        rules={createRequiredRule('Say what is wrong.')}
        maxLength={limits.MAX_NAME_LENGTH}
      />
      <FormInput
        control={control}
        name="location"
        label="Location"
        placeholder="Where is it?"
        maxLength={limits.MAX_NAME_LENGTH}
      />
      <FormField
        component={SegmentedInput}
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <FormInput
        control={control}
        name="description"
        label="Description"
        placeholder="Anything that helps to fix it"
        maxLength={limits.MAX_LONG_TEXT_LENGTH}
        multiline
      />
      <FormField component={PhotosField} control={control} name="photoIds" />
      {isManager && <FormField component={OptionalDeadlineField} control={control} name="dueAt" />}
    </FormLayout>
  );
}
