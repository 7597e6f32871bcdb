const BASE_TYPE = {
  itemDefaults: { kind: 'yesno', points: 5, required: true },
};

/** Everything that differs between form types. */
export const FORM_TYPES = {
  checklist: {
    ...BASE_TYPE,
    label: 'Checklist',
    pluralLabel: 'Checklists',
    icon: 'clipboard-check-outline',
    description: 'Routine steps to tick off, such as opening or closing.',
  },
  audit: {
    ...BASE_TYPE,
    label: 'Audit',
    pluralLabel: 'Audits',
    icon: 'clipboard-search-outline',
    description: 'A scored check against your standards, section by section.',
    itemDefaults: {
      ...BASE_TYPE.itemDefaults,
      allowNotApplicable: true,
      evidenceOnFail: 'comment',
    },
  },
  inspection: {
    ...BASE_TYPE,
    label: 'Inspection',
    pluralLabel: 'Inspections',
    icon: 'shield-search',
    description: 'The state of premises or equipment, with photos of findings.',
    itemDefaults: { ...BASE_TYPE.itemDefaults, allowNotApplicable: true, evidenceOnFail: 'photo' },
  },
  log: {
    ...BASE_TYPE,
    label: 'Production log',
    pluralLabel: 'Logs',
    icon: 'notebook-outline',
    description: 'Readings with units. Any outside their range are flagged.',
    itemDefaults: { ...BASE_TYPE.itemDefaults, kind: 'number' },
  },
  financial: {
    ...BASE_TYPE,
    label: 'Financial report',
    pluralLabel: 'Financial',
    icon: 'cash-multiple',
    description: 'Takings, floats and expenses, exact to two decimal places.',
    itemDefaults: { ...BASE_TYPE.itemDefaults, kind: 'money', points: 0 },
  },
};
