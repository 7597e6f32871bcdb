// A draft is the editor's local copy of a template: {id, base, settings, sections}. `base` is the
// server's template from which editing started, or null for a new template.
import { FORM_TYPES } from './formTypes';
import { BLANK_ITEM } from './items';
import { flattenSections, groupBySection } from './sections';

const DEFAULT_SETTINGS = {
  name: '',
  type: 'checklist',
  passThreshold: null,
  timeLimitMin: null,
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
  return {
    id,
    base: null,
    settings: { ...DEFAULT_SETTINGS, ...FORM_TYPES[type].settingDefaults, type },
    sections: createSections([]),
  };
}

export function createDraft(template) {
  return {
    id: template.id,
    base: template,
    settings: Object.fromEntries(SETTING_NAMES.map(name => [name, template[name]])),
    sections: createSections(template.items),
  };
}

/** Drops item settings that the form type lacks, which remain if the type was changed. */
export function getDraftContent(draft) {
  const { allowsEvidence, allowsNotApplicable } = FORM_TYPES[draft.settings.type];
  const items = flattenSections(draft.sections).map(item => ({
    ...item,
    evidenceOnFail: allowsEvidence ? item.evidenceOnFail : 'none',
    allowNotApplicable: allowsNotApplicable && item.allowNotApplicable,
  }));
  return { ...draft.settings, items };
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
