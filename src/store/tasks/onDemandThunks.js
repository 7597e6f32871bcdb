import { v4 as generateId } from 'uuid';

import { getVersionKey } from '../../domain/tasks';
import { selectBlankForm, setBlankForm } from '../device/deviceSlice';
import { selectPendingRecords } from '../queue/queueSelectors';
import { dequeuePhoto } from '../queue/queueSlice';
import { queueEdit } from '../queue/queueThunks';
import { storeRecord } from '../records/recordsSlice';
import { getCorrectedTime } from '../sync/syncSlice';
import { selectTask } from './taskSelectors';

/** @import { TemplateVersion } from '../../domain/types' */

/**
 * Opens a blank form, and returns its task's id. Nothing is queued until it has an answer.
 *
 * @param {TemplateVersion} template
 */
export function startForm(template) {
  return (dispatch, getState) => {
    const { id: templateId, version: templateVersion } = template;
    const key = getVersionKey(templateId, templateVersion);
    const recordId = generateId();
    dispatch(
      storeRecord({ collection: 'templateVersions', key, record: { ...template, templateId } }),
    );
    dispatch(
      setBlankForm({
        recordId,
        queuedAt: getCorrectedTime(getState()).toISOString(),
        body: { templateId, templateVersion },
      }),
    );
    return recordId;
  };
}

/** Like queueEdit. For a form started on demand, every write also holds what creates it. */
export function queueTaskEdit(taskId, buildBody) {
  return (dispatch, getState) => {
    const blankForm = selectBlankForm(getState());
    const isBlank = blankForm?.recordId === taskId;
    const { origin, templateId, templateVersion } = selectTask(getState(), taskId) ?? {};
    const creation = isBlank
      ? blankForm.body
      : origin === 'on_demand' && { templateId, templateVersion };
    dispatch(queueEdit('task', taskId, now => ({ ...creation, ...buildBody(now) })));
    if (isBlank) {
      dispatch(setBlankForm(null));
    }
  };
}

/** Sets the label or subjectDepartmentId of a form started on demand. */
export function describeForm(taskId, fields) {
  return (dispatch, getState) => {
    const blankForm = selectBlankForm(getState());
    dispatch(
      blankForm?.recordId === taskId
        ? setBlankForm({ ...blankForm, body: { ...blankForm.body, ...fields } })
        : queueTaskEdit(taskId, () => fields),
    );
  };
}

export function deleteFormDraft(taskId) {
  return (dispatch, getState) => {
    dispatch(queueTaskEdit(taskId, () => ({ cancelled: true })));
    selectPendingRecords(getState())
      .get(taskId)
      .photos.forEach(({ id }) => dispatch(dequeuePhoto(id)));
  };
}
