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

function moveElement(elements, index, offset) {
  const result = [...elements];
  result.splice(index + offset, 0, ...result.splice(index, 1));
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
  return moveElement(sections, index, offset);
}

export function duplicateSection(sections, name, newName, generateId) {
  return sections.flatMap(section =>
    section.name === name
      ? [
          section,
          { name: newName, items: section.items.map(item => ({ ...item, id: generateId() })) },
        ]
      : [section],
  );
}

export function deleteSection(sections, name) {
  const remainingSections = sections.filter(section => section.name !== name);
  return remainingSections.length > 0 ? remainingSections : [{ name: '', items: [] }];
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
export function replaceItem(sections, newItem) {
  return updateItems(sections, items =>
    items.map(item => (item.id === newItem.id ? newItem : item)),
  );
}

export function duplicateItem(sections, itemId, newId) {
  return updateItems(sections, items =>
    items.flatMap(item => (item.id === itemId ? [item, { ...item, id: newId }] : [item])),
  );
}

export function deleteItem(sections, itemId) {
  return updateItems(sections, items => items.filter(item => item.id !== itemId));
}

export function moveItemToSection(sections, itemId, sectionName, { atStart = false } = {}) {
  const { section, itemIndex } = locateItem(sections, itemId);
  const item = section.items[itemIndex];
  return updateItems(deleteItem(sections, itemId), (items, { name }) => {
    if (name !== sectionName) {
      return items;
    }
    return atStart ? [item, ...items] : [...items, item];
  });
}

export function canMoveItem(sections, itemId, offset) {
  const { section, sectionIndex, itemIndex } = locateItem(sections, itemId);
  return Boolean(section.items[itemIndex + offset] ?? sections[sectionIndex + offset]);
}

/** Moves an item up (-1) or down (1), into the adjacent section at the end of its own. */
export function moveItem(sections, itemId, offset) {
  const { section, sectionIndex, itemIndex } = locateItem(sections, itemId);
  if (!section.items[itemIndex + offset]) {
    const { name } = sections[sectionIndex + offset];
    return moveItemToSection(sections, itemId, name, { atStart: offset > 0 });
  }
  return updateItems(sections, items =>
    items === section.items ? moveElement(items, itemIndex, offset) : items,
  );
}
