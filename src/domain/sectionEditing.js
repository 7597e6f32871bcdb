import { copyItems, indexById, updateReferences } from './references';
import { flattenSections } from './sections';

/** @import { TemplateItem } from './types' */

// Pure edits of a draft's `sections`, an array of {name, items} with unique names.

function updateItems(sections, update) {
  return sections.map(section => ({ ...section, items: update(section.items, section) }));
}

function locateItem(sections, itemId) {
  const sectionIndex = sections.findIndex(({ items }) => items.some(({ id }) => id === itemId));
  const itemIndex = sections[sectionIndex].items.findIndex(({ id }) => id === itemId);
  return { sectionIndex, itemIndex, section: sections[sectionIndex] };
}

function removeDanglingReferences(sections) {
  const items = indexById(flattenSections(sections));
  return updateItems(sections, sectionItems =>
    sectionItems.map(item => updateReferences(item, items, items)),
  );
}

/** The item at `index` and the follow-ups that directly follow it, at any depth. */
function getBlock(items, index) {
  const block = [items[index]];
  while (block.some(({ id }) => id === items[index + block.length]?.visibleIf?.itemId)) {
    block.push(items[index + block.length]);
  }
  return block;
}

function moveElements(elements, index, offset, count = 1) {
  const result = [...elements];
  result.splice(index + offset, 0, ...result.splice(index, count));
  return result;
}

export function addSection(sections, name) {
  if (sections.some(section => section.name === name)) {
    return sections;
  }
  const isInUse = section => section.name !== '' || section.items.length > 0;
  return [...sections.filter(isInUse), { name, items: [] }];
}

export function renameSection(sections, name, newName) {
  return sections.map(section => (section.name === name ? { ...section, name: newName } : section));
}

export function moveSection(sections, name, offset) {
  const index = sections.findIndex(section => section.name === name);
  return moveElements(sections, index, offset);
}

export function duplicateSection(sections, name, newName, generateId) {
  return sections.flatMap(section =>
    section.name === name
      ? [section, { name: newName, items: copyItems(section.items, generateId) }]
      : [section],
  );
}

export function deleteSection(sections, name) {
  const remainingSections = sections.filter(section => section.name !== name);
  return remainingSections.length > 0
    ? removeDanglingReferences(remainingSections)
    : [{ name: '', items: [] }];
}

/** Moves an item, and those below it in its section, into a new section that follows. */
export function splitSection(sections, itemId, newName) {
  const { section, itemIndex } = locateItem(sections, itemId);
  const parts = [
    { name: section.name, items: section.items.slice(0, itemIndex) },
    { name: newName, items: section.items.slice(itemIndex) },
  ].filter(({ name, items }) => name !== '' || items.length > 0);
  return sections.flatMap(candidate => (candidate === section ? parts : [candidate]));
}

/** Appends each item to the section that it names, which is created if necessary. */
export function appendItems(sections, newItems) {
  const existingNames = new Set(sections.map(({ name }) => name));
  const newSections = [...new Set(newItems.map(item => item.section))]
    .filter(name => !existingNames.has(name))
    .map(name => ({ name, items: [] }));
  return updateItems([...sections, ...newSections], (items, { name }) => [
    ...items,
    ...newItems.filter(item => item.section === name),
  ]).filter(({ name, items }) => name !== '' || items.length > 0);
}

/** @param {TemplateItem} newItem */
/**
 * `renamedOptions` holds the new text of each of the item's previous options.
 *
 * @param {TemplateItem} newItem
 */
export function replaceItem(sections, newItem, renamedOptions) {
  const previousItems = indexById(flattenSections(sections));
  const items = new Map(previousItems).set(newItem.id, newItem);
  previousItems.set(newItem.id, { ...previousItems.get(newItem.id), options: renamedOptions });
  return updateItems(sections, sectionItems =>
    sectionItems.map(item =>
      item.id === newItem.id ? newItem : updateReferences(item, previousItems, items),
    ),
  );
}

/** Inserts `newItems` after the item and its follow-ups. */
export function insertItems(sections, itemId, newItems) {
  const { section, itemIndex } = locateItem(sections, itemId);
  const lastItem = getBlock(section.items, itemIndex).at(-1);
  return updateItems(sections, items =>
    items.flatMap(item => (item === lastItem ? [item, ...newItems] : [item])),
  );
}

export function duplicateItem(sections, itemId, generateId) {
  const { section, itemIndex } = locateItem(sections, itemId);
  return insertItems(sections, itemId, copyItems(getBlock(section.items, itemIndex), generateId));
}

export function deleteItem(sections, itemId) {
  return removeDanglingReferences(
    updateItems(sections, items => items.filter(item => item.id !== itemId)),
  );
}

/** Gives the condition to those of the section's items that follow up no other one in it. */
export function setSectionCondition(sections, name, visibleIf) {
  return updateItems(sections, (items, section) => {
    const hasOwnSource = item => items.some(({ id }) => id === item.visibleIf?.itemId);
    return items.map(item =>
      section.name === name && !hasOwnSource(item) ? { ...item, visibleIf } : item,
    );
  });
}

export function moveItemToSection(sections, itemId, sectionName, { atStart = false } = {}) {
  const { section, itemIndex } = locateItem(sections, itemId);
  const block = getBlock(section.items, itemIndex);
  return updateItems(sections, (items, { name }) => {
    const otherItems = items.filter(item => !block.includes(item));
    if (name !== sectionName) {
      return otherItems;
    }
    return atStart ? [...block, ...otherItems] : [...otherItems, ...block];
  });
}

/** The block that the one at `index` passes when it moves by `offset`; empty at the section's end. */
function findNeighbours(items, index, offset) {
  const blocks = items.map((_, start) => getBlock(items, start));
  if (offset > 0) {
    return blocks[index + blocks[index].length] ?? [];
  }
  return blocks.find(block => block.at(-1) === items[index - 1]) ?? items.slice(0, index).slice(-1);
}

export function canMoveItem(sections, itemId, offset) {
  const { section, sectionIndex, itemIndex } = locateItem(sections, itemId);
  return (
    findNeighbours(section.items, itemIndex, offset).length > 0 || sectionIndex + offset in sections
  );
}

/** Moves an item, with its follow-ups, up (-1) or down (1). It can cross into the adjacent section. */
export function moveItem(sections, itemId, offset) {
  const { section, sectionIndex, itemIndex } = locateItem(sections, itemId);
  const distance = findNeighbours(section.items, itemIndex, offset).length;
  if (distance === 0) {
    const { name } = sections[sectionIndex + offset];
    return moveItemToSection(sections, itemId, name, { atStart: offset > 0 });
  }
  const { length } = getBlock(section.items, itemIndex);
  return updateItems(sections, items =>
    items === section.items ? moveElements(items, itemIndex, offset * distance, length) : items,
  );
}
