import { hasText } from './answers';
import { FORM_TYPES } from './formTypes';
import { getItemKind } from './itemKinds';
import { canFailOnAnswer } from './items';
import { getDraftContent } from './templateDrafts';

/** @import { TemplateItem } from './types' */

/**
 * Returns the code of what prevents publishing the item, or null.
 *
 * @param {TemplateItem} item
 */
export function findItemError(item, formType) {
  if (formType.excludedKinds.includes(item.kind)) {
    return 'kind_not_allowed';
  }
  const needsKey = formType.isExamination && !item.keyHidden && !getItemKind(item).isGraded;
  return needsKey && !canFailOnAnswer(item) ? 'no_answer_key' : null;
}

/** Returns what prevents saving the draft with `status`, as {code, item?}, or null. */
export function findDraftError(draft, status) {
  const { name, type, items } = getDraftContent(draft);
  const formType = FORM_TYPES[type];
  if (!hasText(name)) {
    return { code: 'no_name' };
  }
  if (status === 'draft') {
    return null;
  }
  if (items.length === 0) {
    return { code: 'no_items' };
  }
  const item = items.find(candidate => findItemError(candidate, formType));
  if (item) {
    return { code: findItemError(item, formType), item };
  }
  return formType.isExamination && items.every(({ points }) => points === 0)
    ? { code: 'no_points' }
    : null;
}
