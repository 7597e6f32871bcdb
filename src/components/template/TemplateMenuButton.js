import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import { useOpenSheet } from '../../hooks/contexts';
import { discardTemplateDraft } from '../../store/templates/templateDraftsSlice';
import {
  deleteTemplate,
  duplicateTemplate,
  setTemplateArchived,
} from '../../store/templates/templateThunks';
import { showMessage } from '../../utils/showMessage';
import { ConfirmSheet, DiscardSheet, IconAction, MenuSheet } from '../ui';

export function TemplateMenuButton({ editor: { template, draft, isOwned, hasLocalChanges } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  function confirmAndLeave({ thunk, successMessage, ...sheetProps }) {
    async function handleConfirm() {
      await dispatch(thunk);
      showMessage(successMessage);
      navigation.goBack();
    }
    openSheet(ConfirmSheet, { ...sheetProps, isDestructive: true, onConfirm: handleConfirm });
  }

  function openCopy() {
    navigation.replace('TemplateEditor', { templateId: dispatch(duplicateTemplate(draft)) });
    showMessage('You are now editing a copy');
  }

  function confirmDiscard() {
    openSheet(DiscardSheet, {
      message: 'The template goes back to how it was last saved or published.',
      onConfirm: () => dispatch(discardTemplateDraft(draft.id)),
    });
  }

  function confirmArchive() {
    confirmAndLeave({
      title: 'Archive this template?',
      message:
        'It can no longer be assigned, and its schedules are paused. Tasks that have already opened can still be filled in.',
      confirmLabel: 'Archive',
      thunk: setTemplateArchived(draft.id, true),
      successMessage: 'Template archived',
    });
  }

  function confirmDeletion() {
    confirmAndLeave({
      title: 'Delete this draft?',
      message: 'It has never been published. Deleting it cannot be undone.',
      confirmLabel: 'Delete',
      thunk: deleteTemplate(draft.id),
      successMessage: 'Draft deleted',
    });
  }

  const status = template?.status ?? 'draft';
  const actions = [
    template?.version > 0 && {
      label: 'Records',
      icon: 'file-chart-outline',
      onPress: () => navigation.navigate('FormReport', { templateId: draft.id }),
    },
    (isOwned || !FORM_TYPES[template.type].isExamination) && {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: openCopy,
    },
    template &&
      hasLocalChanges && {
        label: 'Discard my changes',
        icon: 'undo-variant',
        onPress: confirmDiscard,
      },
    isOwned &&
      status === 'published' && {
        label: 'Archive',
        icon: 'archive-outline',
        onPress: confirmArchive,
      },
    isOwned &&
      status === 'draft' && {
        label: 'Delete draft',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
  ].filter(Boolean);

  if (actions.length === 0 || !(template || hasLocalChanges)) {
    return null;
  }
  return (
    <IconAction
      icon="dots-vertical"
      label="Template actions"
      onPress={() => openSheet(MenuSheet, { title: 'Template', actions })}
    />
  );
}
