// A draft is the editor's local copy of a template: {id, base, settings, sections}. `base` is the
// server's template from which editing started, or null for a new template. `sentContents` are
// the saves whose outcome is unknown.
import { v4 as generateId } from 'uuid';

import { hasEqualFields } from './changes';
import { FORM_TYPES } from './formTypes';
import { BLANK_ITEM, clearForbiddenSettings } from './items';
import { hasAdminRole } from './roles';
import { flattenSections } from './sections';

/** @import { Template, TemplateItem, User } from './types' */

const DEFAULT_SETTINGS = {
  name: '',
  type: 'checklist',
  passThreshold: null,
  timeLimitMin: null,
  studyText: '',
  validMonths: null,
  countsTowardsQuality: true,
  onDemand: 'off',
};

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);
export const ITEM_FIELD_NAMES = Object.keys(BLANK_ITEM);

/** @param {TemplateItem[]} items */
export function createSections(items, sectionNames = []) {
  const names = [...new Set([...sectionNames, ...items.map(item => item.section)])];
  return (names.length > 0 ? names : ['']).map(name => ({
    name,
    items: items.filter(item => item.section === name),
  }));
}

/** The second argument is a form type with any settings and items, as in config/examples/. */
export function createNewDraft(id, { items = [], ...settings }) {
  return {
    id,
    base: null,
    settings: { ...DEFAULT_SETTINGS, ...FORM_TYPES[settings.type].settingDefaults, ...settings },
    sections: createSections(items.map(item => ({ ...BLANK_ITEM, id: generateId(), ...item }))),
  };
}

/** @param {Template} template */
export function createDraft(template) {
  return {
    id: template.id,
    base: template,
    settings: Object.fromEntries(SETTING_NAMES.map(name => [name, template[name]])),
    sections: createSections(template.items, template.sectionNames),
  };
}

export function getDraftContent(draft) {
  const formType = FORM_TYPES[draft.settings.type];
  const items = flattenSections(draft.sections).map(item => clearForbiddenSettings(item, formType));
  return {
    ...draft.settings,
    name: draft.settings.name.trim(),
    ...(formType.isExamination && { onDemand: 'off' }),
    items,
  };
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
