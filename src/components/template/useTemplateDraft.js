import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { EXAMPLES } from '../../config/examples';
import { hasEqualFields } from '../../domain/changes';
import { countForwardReferences } from '../../domain/references';
import { flattenSections } from '../../domain/sections';
import { canEditTemplate, createDraft, createNewDraft } from '../../domain/templateDrafts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectTemplate } from '../../store/directory/directorySelectors';
import {
  discardTemplateDraft,
  selectTemplateDrafts,
  storeTemplateDraft,
} from '../../store/templates/templateDraftsSlice';
import { showMessage } from '../../utils/showMessage';

/** The editor's view of a template. The first edit stores a local copy, which works offline. */
export function useTemplateDraft({ templateId, type = 'checklist', exampleKey }) {
  const store = useStore();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const template = useSelector(state => selectTemplate(state, templateId));
  const storedDraft = useSelector(state => selectTemplateDrafts(state)[templateId]);
  const draft = useMemo(
    () =>
      storedDraft ??
      (template
        ? createDraft(template)
        : createNewDraft(templateId, EXAMPLES[exampleKey] ?? { type })),
    [exampleKey, storedDraft, template, templateId, type],
  );
  const isOwned = !template || canEditTemplate(user, template);

  // A sheet can stay open through several edits, with the functions of the render that opened it.
  const getLatestDraft = () => selectTemplateDrafts(store.getState())[templateId] ?? draft;

  function updateDraft(fields) {
    const newDraft = { ...getLatestDraft(), ...fields };
    const isUndone =
      draft.base && hasEqualFields(newDraft, createDraft(draft.base), ['settings', 'sections']);
    dispatch(isUndone ? discardTemplateDraft(draft.id) : storeTemplateDraft(newDraft));
  }

  /** Applies one of the functions in domain/sectionEditing.js. */
  function editSections(edit, ...args) {
    const sections = edit(getLatestDraft().sections, ...args);
    if (
      countForwardReferences(flattenSections(sections)) >
      countForwardReferences(flattenSections(draft.sections))
    ) {
      showMessage('A follow-up or a sum must stay below the items that it uses.', 'error');
    } else {
      updateDraft({ sections });
    }
  }

  return {
    template,
    draft,
    isOwned,
    isEditable: isOwned && template?.status !== 'archived',
    hasLocalChanges: Boolean(storedDraft),
    updateSettings: settings => updateDraft({ settings: { ...draft.settings, ...settings } }),
    editSections,
  };
}
