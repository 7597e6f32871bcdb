// A draft is the editor's local copy of a template: {id, base, settings, sections}. `base` is the
// server's template from which editing started, or null for a new template.
import { hasText } from './answers';
import { BLANK_ITEM } from './items';
import { flattenSections, groupBySection } from './sections';

const DEFAULT_SETTINGS = {
  name: '',
  type: 'checklist',
  passThreshold: null,
  countsTowardsQuality: true,
};

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);
export const ITEM_FIELD_NAMES = Object.keys(BLANK_ITEM);

export function hasEqualFields(first, second, fieldNames) {
  return fieldNames.every(name => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

export function createSections(items) {
  return items.length > 0 ? groupBySection(items) : [{ name: '', items: [] }];
}

export function createBlankDraft(id, type) {
  return { id, base: null, settings: { ...DEFAULT_SETTINGS, type }, sections: createSections([]) };
}

export function createDraft(template) {
  return {
    id: template.id,
    base: template,
    settings: Object.fromEntries(SETTING_NAMES.map(name => [name, template[name]])),
    sections: createSections(template.items),
  };
}

export function getDraftContent(draft) {
  return { ...draft.settings, items: flattenSections(draft.sections) };
}

export function countDraftItems(draft) {
  return draft.sections.reduce((count, section) => count + section.items.length, 0);
}

export function hasEqualContent(first, second) {
  return (
    hasEqualFields(first, second, SETTING_NAMES) &&
    first.items.length === second.items.length &&
    first.items.every((item, index) =>
      hasEqualFields(item, second.items[index], ['id', ...ITEM_FIELD_NAMES]),
    )
  );
}

export function canEditTemplate(user, template) {
  return user.role === 'admin' || template.authorId === user.id;
}

/** Returns what prevents saving the draft with `status`, or null. */
export function findDraftProblem(draft, status) {
  if (!hasText(draft.settings.name)) {
    return { code: 'no_name' };
  }
  return status === 'published' && countDraftItems(draft) === 0 ? { code: 'no_items' } : null;
}
