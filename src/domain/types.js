// Names for the API's types, for use in JSDoc.

/** @typedef {import('../services/api').components['schemas']} Schemas */

/** @typedef {Schemas['Answer']} Answer */
/** @typedef {Schemas['AnswerChange']} AnswerChange */
/** @typedef {Schemas['CurrentUserRead']} CurrentUser */
/** @typedef {Schemas['DepartmentRead']} Department */
/** @typedef {Schemas['OrganisationRead']} Organisation */
/** @typedef {Schemas['ShiftRead']} Shift */
/** @typedef {Schemas['TaskRead']} Task */
/** @typedef {Schemas['TechRequestRead']} TechRequest */
/** @typedef {Schemas['TemplateRead']} Template */
/** @typedef {Template['items'][number]} TemplateItem */
/** @typedef {Schemas['TemplateVersionRead']} TemplateVersion */
/** @typedef {Schemas['DirectoryEntry']} User */

/**
 * @typedef {object} QueuedWrite
 * @property {string} writeId
 * @property {Schemas['PushRequest']['writes'][number]['type']} type
 * @property {string} recordId
 * @property {number} sequence
 * @property {'unsent' | 'sent' | 'failed'} state
 * @property {string} queuedAt
 * @property {object} body the other fields of the write in POST /sync
 * @property {Schemas['ErrorBody'] | null} error
 */

export {};
