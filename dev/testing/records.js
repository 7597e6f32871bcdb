// Complete API records for tests. The stand-in API checks them against openapi.json.
import { v4 as generateId } from 'uuid';

import { EMPTY_ANSWER } from '../../src/domain/answers';
import { BLANK_ITEM } from '../../src/domain/items';

export const NOW = '2027-03-10T12:00:00.000Z';

export function buildUser(fields) {
  return {
    id: generateId(),
    orgId: generateId(),
    login: generateId(),
    displayName: 'Eli Employee',
    role: 'employee',
    active: true,
    departmentId: null,
    departmentName: null,
    managerId: null,
    managerName: null,
    email: null,
    passwordChangeRequired: false,
    revision: 1,
    ...fields,
  };
}

export function buildItem(fields) {
  return {
    ...BLANK_ITEM,
    id: generateId(),
    order: 0,
    keyHidden: false,
    text: 'Question',
    ...fields,
  };
}

export function buildAnswer(item, fields) {
  return { ...EMPTY_ANSWER, itemId: item.id, ...fields };
}

export function buildTemplateVersion({ items = [buildItem()], ...fields } = {}) {
  return {
    templateId: generateId(),
    version: 1,
    name: 'Opening',
    type: 'checklist',
    passThreshold: null,
    timeLimitMin: null,
    countsTowardsQuality: true,
    items: items.map((item, order) => ({ ...item, order })),
    ...fields,
  };
}

export function buildTask(user, template, fields) {
  return {
    id: generateId(),
    templateId: template.templateId,
    templateVersion: template.version,
    templateName: template.name,
    type: template.type,
    label: '',
    assigneeId: user.id,
    assigneeName: user.displayName,
    assignedById: generateId(),
    assignedByName: 'Mara Manager',
    recurrenceRuleId: null,
    freq: 'none',
    completionMode: 'all',
    dueAt: '2027-03-10T17:00:00Z',
    status: 'assigned',
    submittedAt: null,
    receivedAt: null,
    scorePct: null,
    late: null,
    passed: null,
    criticalFailure: false,
    failedCount: 0,
    ungradedCount: 0,
    cancelledAt: null,
    cancellationCause: null,
    cancellationReason: null,
    updatedAt: NOW,
    revision: 1,
    startedAt: null,
    parentTaskId: null,
    anonymous: false,
    respondentName: null,
    answers: [],
    submissions: [],
    reviews: [],
    ...fields,
  };
}
