// Keeps items' conditions and terms right while a template is edited.
import { getItemKind, usesItemField } from './itemKinds';
import { canFailOnAnswer } from './items';

/** @import { TemplateItem } from './types' */

/** @param {TemplateItem} item */
export function listSourceIds({ visibleIf, terms = [] }) {
  return [visibleIf, ...terms].filter(Boolean).map(({ itemId }) => itemId);
}

/** @param {TemplateItem} item */
export function canHaveFollowUp(item) {
  return canFailOnAnswer(item) || getItemKind(item).listValues(item).length > 0;
}

/**
 * The condition with which a follow-up to `item` starts: its failing answer, if it has one.
 *
 * @param {TemplateItem} item
 */
export function buildDefaultCondition(item) {
  const { listValues, scoreValue, allowsSeveralOptions } = getItemKind(item);
  const canFail = canFailOnAnswer(item);
  const values =
    canFail && !allowsSeveralOptions
      ? listValues(item).filter(value => scoreValue(item, value).failed)
      : [];
  return { itemId: item.id, values, failed: canFail && values.length === 0 };
}

export function isConditionValid({ values = [], failed }, source) {
  const possibleValues = getItemKind(source).listValues(source);
  return failed
    ? canFailOnAnswer(source)
    : values.length > 0 && values.every(value => possibleValues.includes(value));
}

/** @param {TemplateItem[]} items */
export function countForwardReferences(items) {
  const indexes = new Map(items.map(({ id }, index) => [id, index]));
  return items.flatMap((item, index) => listSourceIds(item).filter(id => indexes.get(id) >= index))
    .length;
}

/** Follows an option by its text. The values of another type of answer mean nothing, and are dropped. */
function convertValues(values, previousSource, source) {
  if (getItemKind(previousSource).valueType !== getItemKind(source).valueType) {
    return [];
  }
  return usesItemField(source, 'options')
    ? values
        .map(value => source.options.indexOf(previousSource.options[value]))
        .filter(index => index >= 0)
        .map(String)
    : values;
}

/**
 * Adapts `item` to its sources' changes. Both arguments map ids to items. A condition that is left
 * without values stays, so that the editor asks for new ones.
 *
 * @param {TemplateItem} item
 */
export function updateReferences(item, previousItems, items) {
  if (listSourceIds(item).length === 0) {
    return item;
  }
  const { visibleIf } = item;
  const source = items.get(visibleIf?.itemId);
  return {
    ...item,
    terms: item.terms.filter(({ itemId }) => items.has(itemId)),
    visibleIf: source
      ? {
          ...visibleIf,
          values: convertValues(visibleIf.values, previousItems.get(source.id) ?? source, source),
        }
      : null,
  };
}

/**
 * Copies items under new ids. A copy refers to the copy of its source, if there is one.
 *
 * @param {TemplateItem[]} items
 */
export function copyItems(items, generateId) {
  const newIds = new Map(items.map(({ id }) => [id, generateId()]));
  const redirect = reference =>
    reference && { ...reference, itemId: newIds.get(reference.itemId) ?? reference.itemId };
  return items.map(item => ({
    ...item,
    id: newIds.get(item.id),
    visibleIf: redirect(item.visibleIf),
    terms: item.terms?.map(redirect),
  }));
}

/** @param {TemplateItem[]} items */
export function indexById(items) {
  return new Map(items.map(item => [item.id, item]));
}
