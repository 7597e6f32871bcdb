import { v4 as generateId } from 'uuid';

import limits from '../../domain/limits.json';
import { getDraftContent, hasEqualContent } from '../../domain/templateDrafts';
import { rebaseDraft } from '../../domain/templateMerge';
import * as endpoints from '../../services/endpoints';
import { callEndpoint } from '../api/serverApi';
import { removeRecords, storeRecord } from '../records/recordsSlice';
import {
  discardTemplateDraft,
  selectTemplateDrafts,
  storeTemplateDraft,
} from './templateDraftsSlice';

function requestTemplate(endpoint, args) {
  return async dispatch => {
    const record = await dispatch(callEndpoint(endpoint, args));
    dispatch(storeRecord({ collection: 'templates', record }));
    return record;
  };
}

function sendDraft(draft, status) {
  return async dispatch => {
    const sectionNames = status === 'draft' ? draft.sections.map(({ name }) => name) : [];
    const content = { ...getDraftContent(draft), status, sectionNames };
    const base =
      draft.base ??
      (await dispatch(requestTemplate(endpoints.createTemplate, { ...content, id: draft.id })));
    // A repeated create returns the earlier attempt's content, which then needs an update.
    if (!draft.base && base.status === status && hasEqualContent(base, content)) {
      return base;
    }
    const update = { ...content, templateId: draft.id, baseRevision: base.revision };
    return dispatch(requestTemplate(endpoints.updateTemplate, update));
  };
}

/** Saves or publishes a draft. If the server's template has changed, the draft is rebased on it. */
export function saveTemplate(editedDraft, status) {
  return async (dispatch, getState) => {
    const earlierContents = editedDraft.sentContents ?? [];
    const content = getDraftContent(editedDraft);
    const draft = {
      ...editedDraft,
      sentContents: [...earlierContents.filter(other => !hasEqualContent(other, content)), content],
    };
    dispatch(storeTemplateDraft(draft));
    // The user can keep editing while the request is in flight.
    const getLatestDraft = () => selectTemplateDrafts(getState())[draft.id] ?? draft;
    try {
      const template = await dispatch(sendDraft(draft, status));
      dispatch(
        getLatestDraft() === draft
          ? discardTemplateDraft(draft.id)
          : storeTemplateDraft({ ...getLatestDraft(), base: template }),
      );
      return template;
    } catch (error) {
      if (error.code === 'stale_revision') {
        const remote = await dispatch(
          requestTemplate(endpoints.readTemplate, { templateId: draft.id }),
        );
        // Archiving, and a save whose response was lost, change the revision but are nobody's edit.
        if (
          [draft.base, ...earlierContents].some(known => known && hasEqualContent(known, remote))
        ) {
          return dispatch(saveTemplate({ ...getLatestDraft(), base: remote }, status));
        }
        dispatch(storeTemplateDraft(rebaseDraft(getLatestDraft(), remote, generateId)));
      } else if (error.code === 'not_found' && draft.base) {
        // Someone deleted the server's draft; these edits become a new one.
        return dispatch(saveTemplate({ ...getLatestDraft(), base: null }, status));
      }
      throw error;
    }
  };
}

/** Starts a new local template with the content of `draft`, and returns its id. */
export function duplicateTemplate(draft) {
  return dispatch => {
    const id = generateId();
    const name = `Copy of ${draft.settings.name}`.slice(0, limits.MAX_NAME_LENGTH);
    const settings = { ...draft.settings, name };
    dispatch(storeTemplateDraft({ id, base: null, settings, sections: draft.sections }));
    return id;
  };
}

export function setTemplateArchived(templateId, isArchived) {
  return requestTemplate(isArchived ? endpoints.archiveTemplate : endpoints.restoreTemplate, {
    templateId,
  });
}

export function deleteTemplate(templateId) {
  return async (dispatch, getState) => {
    if (getState().records.templates[templateId]) {
      await dispatch(callEndpoint(endpoints.deleteDraft, { templateId }));
      dispatch(removeRecords([templateId]));
    }
    dispatch(discardTemplateDraft(templateId));
  };
}
