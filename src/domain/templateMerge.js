// Three-way merge of a local draft with a template that someone else has changed since.
import { hasEqualFields } from './changes';
import { indexById, updateReferences } from './references';
import { createSections, getDraftContent, ITEM_FIELD_NAMES, SETTING_NAMES } from './templateDrafts';

/** @import { Template } from './types' */

/** Takes each field from the side that changed it, and from `local` if both did. */
function mergeFields({ base, local, remote }, fieldNames) {
  const isChanged = (side, name) => !hasEqualFields(base, side, [name]);
  return {
    fields: Object.fromEntries(
      fieldNames.map(name => [name, isChanged(local, name) ? local[name] : remote[name]]),
    ),
    conflictingNames: fieldNames.filter(
      name =>
        isChanged(local, name) && isChanged(remote, name) && !hasEqualFields(local, remote, [name]),
    ),
  };
}

/** Returns no item if it was deleted, and both variants if the edits conflict. */
function mergeItem({ base, local, remote }, generateId) {
  if (!base) {
    return [local ?? remote];
  }
  if (!local || !remote) {
    // An edit outweighs the other side's deletion.
    const item = local ?? remote;
    return hasEqualFields(base, item, ITEM_FIELD_NAMES) ? [] : [item];
  }
  const { fields, conflictingNames } = mergeFields({ base, local, remote }, ITEM_FIELD_NAMES);
  const hasConflict = conflictingNames.some(name => name !== 'section');
  return hasConflict ? [remote, { ...local, id: generateId() }] : [{ id: base.id, ...fields }];
}

/** Follows the order of the side that reordered, and places the rest after their predecessors. */
function mergeOrder(baseIds, localIds, remoteIds) {
  const isReorderedLocally =
    localIds.filter(id => baseIds.includes(id)).join() !==
    baseIds.filter(id => localIds.includes(id)).join();
  const mergedIds = [...(isReorderedLocally ? localIds : remoteIds)];
  const otherIds = isReorderedLocally ? remoteIds : localIds;
  otherIds.forEach((id, index) => {
    if (!mergedIds.includes(id)) {
      mergedIds.splice(mergedIds.indexOf(otherIds[index - 1]) + 1, 0, id);
    }
  });
  return mergedIds;
}

/** Reads each merged item's condition against the sources of the side that it came from. */
function updateMergedReferences(items, remoteItems, localItems) {
  const itemsById = indexById(items);
  return items.map(item => {
    const isRemote = remoteItems.get(item.id)?.visibleIf === item.visibleIf;
    return updateReferences(item, isRemote ? remoteItems : localItems, itemsById);
  });
}

/**
 * Returns a draft based on `remote` that holds both sides' edits and lists their `conflicts`.
 *
 * @param {Template} remote
 */
export function rebaseDraft(draft, remote, generateId) {
  const local = getDraftContent(draft);
  const indexes = [draft.base, local, remote].map(({ items }) => indexById(items));
  const itemVariants = mergeOrder(...indexes.map(index => [...index.keys()])).map(id => {
    const [baseItem, localItem, remoteItem] = indexes.map(index => index.get(id));
    return mergeItem({ base: baseItem, local: localItem, remote: remoteItem }, generateId);
  });
  const settings = mergeFields({ base: draft.base, local, remote }, SETTING_NAMES);
  return {
    id: draft.id,
    base: remote,
    settings: { ...settings.fields, ...(remote.version > 0 && { type: remote.type }) },
    sections: createSections(
      updateMergedReferences(itemVariants.flat(), indexes[2], indexes[1]),
    ).concat(
      draft.sections.filter(
        ({ name, items }) =>
          name && items.length === 0 && !remote.items.some(item => item.section === name),
      ),
    ),
    conflicts: {
      settingNames: settings.conflictingNames,
      itemTexts: itemVariants.filter(variants => variants.length > 1).map(([item]) => item.text),
    },
  };
}
