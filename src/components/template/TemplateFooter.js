import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { TEMPLATE_MESSAGES } from '../../config/errorMessages';
import { findDraftError } from '../../domain/templateValidation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveTemplate, setTemplateArchived } from '../../store/templates/templateThunks';
import { joinDetails } from '../../utils/formatText';
import { showError, showMessage } from '../../utils/showMessage';
import { AppButton, EqualColumns } from '../ui';

export function TemplateFooter({ editor: { template, draft, hasLocalChanges }, onInvalid }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function saveWithStatus(status) {
    const draftError = findDraftError(draft, status);
    if (draftError) {
      showMessage(joinDetails(draftError.item?.text, TEMPLATE_MESSAGES[draftError.code]), 'error');
      onInvalid();
      return;
    }
    const { version } = await dispatch(saveTemplate(draft, status));
    showMessage(status === 'draft' ? 'Draft saved' : `Version ${version} published`);
    if (navigation.isFocused()) {
      navigation.popTo('Templates', {
        status,
        newTemplateId: version === 1 ? draft.id : undefined,
      });
    }
  }

  const draftSave = useAsyncAction(() => saveWithStatus('draft'), showError);
  const publication = useAsyncAction(() => saveWithStatus('published'), showError);
  const restoration = useAsyncAction(
    () => dispatch(setTemplateArchived(draft.id, false)),
    showError,
  );

  if (template?.status === 'archived') {
    return (
      <AppButton label="Restore" isLoading={restoration.isRunning} onPress={restoration.run} />
    );
  }
  const isPublished = template?.status === 'published';
  if (isPublished && !hasLocalChanges) {
    return (
      <AppButton
        label="Assign this template"
        onPress={() => navigation.navigate('Assign', { templateId: draft.id })}
      />
    );
  }
  return (
    <EqualColumns>
      {!isPublished && (
        <AppButton
          label="Save draft"
          variant="secondary"
          isLoading={draftSave.isRunning}
          onPress={draftSave.run}
        />
      )}
      <AppButton
        label={isPublished ? `Publish version ${template.version + 1}` : 'Publish'}
        isLoading={publication.isRunning}
        onPress={publication.run}
      />
    </EqualColumns>
  );
}
