import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { PhotosField } from '../../components/techRequests/PhotosField';
import { useTechRequestDraft } from '../../components/techRequests/useTechRequestDraft';
import { FormField, FormInput, FormLayout } from '../../components/ui';
import { hasText } from '../../domain/answers';
import limits from '../../domain/limits.json';
import { ApiError } from '../../services/errors';
import { selectTechRequest } from '../../store/techRequests/techRequestSelectors';
import {
  addTechRequestNote,
  changeTechRequestStatus,
} from '../../store/techRequests/techRequestThunks';
import { createRequiredRule } from '../../utils/formRules';

const VARIANTS = {
  note: {
    title: 'Add a note',
    label: 'Note',
    submitLabel: 'Add note',
    rules: { validate: (text, note) => hasContent(note) || 'Write a note or add a photo.' },
  },
  done: { title: 'Mark done', label: 'What was done', hint: 'Optional', submitLabel: 'Mark done' },
  rejected: {
    title: 'Reject request',
    label: 'Reason',
    submitLabel: 'Reject',
    rules: createRequiredRule('Say why it is rejected.'),
  },
};

function hasContent({ text, photoIds }) {
  return hasText(text) || photoIds.length > 0;
}

/** Params: requestId, and the `status` that the note goes with, if any. */
export function TechRequestNoteScreen({ route }) {
  const { requestId, status } = route.params;
  const { title, submitLabel, ...inputProps } = VARIANTS[status ?? 'note'];
  const dispatch = useDispatch();
  const request = useSelector(state => selectTechRequest(state, requestId));
  const form = useForm({ defaultValues: { text: '', photoIds: [] } });
  const discardDraft = useTechRequestDraft(form, `note:${requestId}`);

  function saveNote(note) {
    if (!request) {
      throw new ApiError({
        status: 404,
        code: 'request_withdrawn',
        message: `Request ${requestId} has left the phone`,
      });
    }
    if (status) {
      dispatch(changeTechRequestStatus(request, status));
    }
    if (hasContent(note)) {
      dispatch(addTechRequestNote(requestId, note));
    }
    discardDraft();
  }

  return (
    <FormLayout
      title={title}
      subtitle={request?.title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={saveNote}
      onDiscard={discardDraft}>
      <FormInput
        control={form.control}
        name="text"
        maxLength={limits.MAX_LONG_TEXT_LENGTH}
        multiline
        {...inputProps}
      />
      <FormField component={PhotosField} control={form.control} name="photoIds" />
    </FormLayout>
  );
}
