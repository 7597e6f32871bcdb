import { hasText } from './answers';
import { FORM_TYPES } from './formTypes';
import { getItemKind } from './itemKinds';
import { canFailOnAnswer } from './items';
import { isConditionValid } from './references';
import { getDraftContent } from './templateDrafts';

/** @import { TemplateItem } from './types' */

/**
 * Returns the code of what prevents publishing the item by itself, or null.
 *
 * @param {TemplateItem} item
 */
export function findItemError(item, formType) {
  if (formType.excludedKinds.includes(item.kind)) {
    return 'kind_not_allowed';
  }
  if (hasDuplicateOptions(item.options)) {
    return 'duplicate_options';
  }
  const needsKey = formType.isExamination && !item.keyHidden && !getItemKind(item).isGraded;
  return needsKey && !canFailOnAnswer(item) ? 'no_answer_key' : null;
}

export function hasDuplicateOptions(options) {
  return new Set(options.map(option => option.trim().toLowerCase())).size < options.length;
}

function findReferenceError({ visibleIf, terms, ...item }, earlierItems) {
  const source = earlierItems.get(visibleIf?.itemId);
  if (visibleIf && !(source && isConditionValid(visibleIf, source))) {
    return 'invalid_condition';
  }
  const isValidTerm = ({ itemId }) =>
    earlierItems.has(itemId) && getItemKind(earlierItems.get(itemId)).isNumeric;
  return getItemKind(item).isCalculated && !(terms.length > 0 && terms.every(isValidTerm))
    ? 'invalid_terms'
    : null;
}

/**
 * Maps the id of each item that cannot be published to the code of its error.
 *
 * @param {TemplateItem[]} items
 */
export function findItemErrors(items, formType) {
  const [errors, earlierItems] = [new Map(), new Map()];
  for (const item of items) {
    const code = findItemError(item, formType) ?? findReferenceError(item, earlierItems);
    if (code) {
      errors.set(item.id, code);
    }
    earlierItems.set(item.id, item);
  }
  return errors;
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
  const errors = findItemErrors(items, formType);
  const item = items.find(({ id }) => errors.has(id));
  if (item) {
    return { code: errors.get(item.id), item };
  }
  return formType.isExamination && items.every(({ points }) => points === 0)
    ? { code: 'no_points' }
    : null;
}
