// Complete API records for tests. The stand-in API checks them against openapi.json.
import { v4 as generateId } from 'uuid';

import { EMPTY_ANSWER } from '../../src/domain/answers';
import { BLANK_ITEM } from '../../src/domain/items';
import { BLANK_TECH_REQUEST } from '../../src/domain/techRequests';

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
    setup: null,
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
    studyText: '',
    validMonths: null,
    countsTowardsQuality: true,
    onDemand: 'off',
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
    surveyEnded: false,
    attemptEndsAt: null,
    validUntil: null,
    origin: 'assigned',
    createdAt: NOW,
    memberIds: [],
    formerMemberIds: [],
    departmentId: null,
    departmentName: null,
    subjectDepartmentId: null,
    subjectDepartmentName: null,
    opensAt: null,
    closesAt: null,
    outsideWindow: false,
    countsTowardsQuality: true,
    receivedAfterLimit: false,
    wasReturned: false,
    answersDiffer: false,
    hasCriticalSnapshot: false,
    snapshotCount: 0,
    photoIds: [],
    answers: [],
    submissions: [],
    reviews: [],
    ...fields,
  };
}

export function buildTemplate({ templateId, ...version }, fields) {
  return {
    ...version,
    id: templateId,
    authorId: generateId(),
    status: 'published',
    sectionNames: [],
    updatedAt: NOW,
    revision: 1,
    ...fields,
  };
}

export function buildReview(task, fields) {
  return {
    id: generateId(),
    taskId: task.id,
    submissionNumber: 1,
    reviewerId: generateId(),
    reviewerName: 'Mara Manager',
    decision: 'return',
    comment: 'Check again',
    at: NOW,
    ...fields,
  };
}

/** A snapshot whose `answers` all differ from the current ones. */
export function buildSnapshot(answers, fields) {
  return {
    kind: 'submission',
    submissionNumber: 1,
    authorId: generateId(),
    authorName: 'Cal Coworker',
    submittedAt: NOW,
    receivedAt: NOW,
    answers,
    isReviewed: false,
    differingItemIds: answers.map(({ itemId }) => itemId),
    ...fields,
  };
}

export function buildRecurrenceRule(user, template, fields) {
  return {
    id: generateId(),
    templateId: template.templateId,
    templateName: template.name,
    type: template.type,
    assigneeIds: [user.id],
    assignees: [{ id: user.id, displayName: user.displayName }],
    departmentId: null,
    departmentName: null,
    completionMode: 'all',
    label: '',
    freq: 'daily',
    weekdays: [],
    dueTime: '17:00:00',
    nextDueAt: '2027-03-10T17:00:00Z',
    dueTimes: ['17:00:00'],
    startDate: '2027-03-10',
    nextDate: '2027-03-10',
    subjectDepartmentId: null,
    opensBeforeMin: null,
    closesAfterMin: null,
    ownerName: 'Mara Manager',
    canEdit: true,
    active: true,
    ...fields,
  };
}

export function buildShift(user, fields) {
  return {
    id: generateId(),
    userId: user.id,
    userName: user.displayName,
    start: '2027-03-09T08:00:00Z',
    end: '2027-03-09T16:00:00Z',
    breakMinutes: 0,
    breakStartedAt: null,
    startReceivedAt: null,
    endReceivedAt: null,
    startDate: (fields?.start ?? '2027-03-09').slice(0, 10),
    needsConfirmation: false,
    disputed: false,
    phoneReports: [],
    overlapping: false,
    locked: false,
    voidedAt: null,
    corrections: [],
    changedAt: {},
    updatedAt: NOW,
    revision: 1,
    ...fields,
  };
}

export function buildTechRequest(author, fields) {
  return {
    ...BLANK_TECH_REQUEST,
    id: generateId(),
    title: 'Leaking tap',
    status: 'new',
    conflicts: [],
    authorId: author.id,
    authorName: author.displayName,
    assigneeId: null,
    assigneeName: null,
    isAssigneeDeactivated: false,
    source: null,
    departmentId: null,
    activity: [],
    taskId: null,
    itemId: null,
    createdAt: NOW,
    closedAt: null,
    changedAt: {},
    updatedAt: NOW,
    revision: 1,
    ...fields,
  };
}
