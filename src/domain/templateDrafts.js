// A draft is the editor's local copy of a template: {id, base, settings, sections}. `base` is the
// server's template from which editing started, or null for a new template.
import { hasEqualFields } from './changes';
import { FORM_TYPES } from './formTypes';
import { BLANK_ITEM, clearForbiddenSettings } from './items';
import { hasAdminRole } from './roles';
import { flattenSections, groupBySection } from './sections';

/** @import { Template, TemplateItem, User } from './types' */

const DEFAULT_SETTINGS = {
  name: '',
  type: 'checklist',
  passThreshold: null,
  timeLimitMin: null,
  countsTowardsQuality: true,
  onDemand: 'off',
};

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);
export const ITEM_FIELD_NAMES = Object.keys(BLANK_ITEM);

/** @param {TemplateItem[]} items */
export function createSections(items) {
  return items.length > 0 ? groupBySection(items) : [{ name: '', items: [] }];
}

export function createBlankDraft(id, type) {
  return {
    id,
    base: null,
    settings: { ...DEFAULT_SETTINGS, ...FORM_TYPES[type].settingDefaults, type },
    sections: createSections([]),
  };
}

/** @param {Template} template */
export function createDraft(template) {
  return {
    id: template.id,
    base: template,
    settings: Object.fromEntries(SETTING_NAMES.map(name => [name, template[name]])),
    sections: createSections(template.items),
  };
}

export function getDraftContent(draft) {
  const formType = FORM_TYPES[draft.settings.type];
  const items = flattenSections(draft.sections).map(item => clearForbiddenSettings(item, formType));
  return { ...draft.settings, ...(formType.isExamination && { onDemand: 'off' }), items };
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

/**
 * @param {User} user
 * @param {Template} template
 */
export function canEditTemplate(user, template) {
  return hasAdminRole(user) || template.authorId === user.id;
}
