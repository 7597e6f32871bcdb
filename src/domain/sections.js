/** Groups items by section name, in order of first appearance. "" is the unnamed section. */
export function groupBySection(items) {
  const sectionsByName = new Map();
  for (const item of items) {
    if (!sectionsByName.has(item.section)) {
      sectionsByName.set(item.section, { name: item.section, items: [] });
    }
    sectionsByName.get(item.section).items.push(item);
  }
  return [...sectionsByName.values()];
}

/** The inverse of groupBySection. It sets each item's `section` and `order`. */
export function flattenSections(sections) {
  return sections
    .flatMap(({ name, items }) => items.map(item => ({ ...item, section: name })))
    .map((item, order) => ({ ...item, order }));
}
