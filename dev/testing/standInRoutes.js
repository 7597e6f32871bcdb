// The stand-in API's default responses. Each takes the API and the request, {user, id, params, body}.
import { v4 as generateId } from 'uuid';

import { applyChange } from '../../src/domain/changes';
import { hasManagerRole } from '../../src/domain/roles';
import { isShiftOpen } from '../../src/domain/shifts';
import { applyAnswerChanges, isTaskOpen } from '../../src/domain/tasks';
import { buildReview, buildShift, buildTechRequest, buildUser, NOW } from './records';

function buildResponse(data, status = 200) {
  return { status, data };
}

function buildPageResponse(items, fields) {
  return buildResponse({ items, nextCursor: null, ...fields });
}

export function buildErrorResponse(status, code, fields = []) {
  return buildResponse({ code, message: code, fields }, status);
}

function findById(records, id) {
  return records.find(record => record.id === id);
}

function issueTokens(api, user) {
  if (!user) {
    return buildErrorResponse(401, 'invalid_credentials');
  }
  const accessToken = generateId();
  api.accessTokens.set(`Bearer ${accessToken}`, user);
  return buildResponse({ accessToken, refreshToken: user.id, user });
}

function pullChanges(api, { user, params }) {
  const listChanged = records => records.filter(record => record.revision > Number(params.since));
  const listForManager = records => (hasManagerRole(user) ? listChanged(records) : []);
  return buildResponse({
    cursor: String(api.revision),
    fromStart: params.since === '',
    hasMore: false,
    serverTime: new Date(Date.now() + api.clockOffsetMs).toISOString(),
    user,
    organisation: {
      id: user.orgId,
      name: 'Test Company',
      timeZone: api.timeZone,
      utcOffsetMinutes: 0,
      active: true,
    },
    tasks: listChanged(api.tasks).filter(task =>
      [task.assigneeId, ...task.memberIds].includes(user.id),
    ),
    templateVersions: params.since ? [] : api.templateVersions,
    templates: listForManager(api.templates),
    users: listForManager(api.users),
    departments: listForManager(api.departments),
    shifts: listChanged(api.shifts).filter(shift => shift.userId === user.id),
    requests: listChanged(api.techRequests),
    removedIds: [],
  });
}

function writeTask(api, { recordId, changes, submission }) {
  const task = findById(api.tasks, recordId);
  const answers = applyAnswerChanges(task.answers, changes);
  return api.updateRecord(task, {
    answers,
    photoIds: answers.flatMap(answer => answer.photoIds),
    submissions: submission
      ? [{ ...submission, receivedAt: submission.submittedAt, scorePct: null }]
      : task.submissions,
    status: submission ? 'submitted' : 'draft',
    submittedAt: submission?.submittedAt ?? null,
  });
}

function writeFields(api, records, { recordId, changes }, blankRecord) {
  if (!findById(records, recordId)) {
    records.push({ ...blankRecord, id: recordId });
  }
  const record = findById(records, recordId);
  return api.updateRecord(record, changes.reduce(applyChange, record));
}

const WRITERS = {
  task: writeTask,
  shift: (api, write, user) => writeFields(api, api.shifts, write, buildShift(user, { end: null })),
  techRequest: (api, write, user) =>
    writeFields(api, api.techRequests, write, buildTechRequest(user)),
};

function applyWrite(api, write, user) {
  const { writeId, recordId, type } = write;
  const failure = api.writeErrors.get(recordId);
  if (failure) {
    return {
      writeId,
      status: failure.status,
      error: failure.data,
      isHistoryOnly: false,
      record: null,
    };
  }
  api.appliedWrites.push(write);
  const task = findById(api.tasks, recordId);
  const isHistoryOnly = task?.status === 'submitted' && !write.submission;
  const record = isHistoryOnly ? task : WRITERS[type](api, write, user);
  return { writeId, status: 200, error: null, isHistoryOnly, record };
}

function readTask(api, { user, id }) {
  const task = findById(api.tasks, id);
  return buildResponse({
    ...task,
    template: api.templateVersions.find(({ templateId }) => templateId === task.templateId),
    requests: api.techRequests.filter(({ taskId }) => taskId === id),
    canReview: hasManagerRole(user) && task.assigneeId !== user.id,
    canManage: hasManagerRole(user),
    pendingPhotoIds: [],
    retake: null,
    snapshots: api.snapshots,
  });
}

function listReviewQueue(api) {
  const tasks = api.tasks.filter(task => task.status === 'submitted');
  const cleanCount = tasks.filter(task => task.failedCount === 0).length;
  return buildPageResponse(tasks, { totalCount: tasks.length, cleanCount, revision: api.revision });
}

function createReview(api, { user, body: { id, taskId, decision, comment } }) {
  const task = findById(api.tasks, taskId);
  const review = buildReview(task, { id, decision, comment, reviewerId: user.id });
  api.updateRecord(task, {
    status: decision === 'accept' ? 'accepted' : 'returned',
    reviews: [...task.reviews, review],
  });
  return buildResponse(review, 201);
}

function readTeamDay(api) {
  return buildResponse({
    doneCount: api.tasks.filter(task => !isTaskOpen(task)).length,
    openCount: api.tasks.filter(isTaskOpen).length,
    todayCount: api.tasks.length,
    date: NOW.slice(0, 10),
    urgentTasks: [],
    grouping: 'template',
    groups: [],
    failedReviewCount: 0,
    missedCount: 0,
    overdueCount: 0,
    reviewCount: listReviewQueue(api).data.totalCount,
    onShiftCount: api.shifts.filter(isShiftOpen).length,
    flaggedShiftCount: 0,
    peopleCount: api.users.length,
  });
}

function uploadPhoto(api, { body }) {
  api.uploadedPhotoIds.push(body.id);
  return buildResponse({ remoteKey: body.id }, 201);
}

export const DEFAULT_ROUTES = {
  'POST /auth/login': (api, { body }) =>
    issueTokens(
      api,
      api.users.find(user => user.login === body.login),
    ),
  'POST /auth/refresh': (api, { body }) => issueTokens(api, findById(api.users, body.refreshToken)),
  'POST /auth/logout': () => ({ status: 204 }),
  'GET /sync': pullChanges,
  'POST /sync': (api, { user, body }) =>
    buildResponse({ results: body.writes.map(write => applyWrite(api, write, user)) }),
  'POST /photos': uploadPhoto,
  'GET /departments': api => buildPageResponse(api.departments),
  'GET /users': api => buildPageResponse(api.users.map(user => ({ ...user, canEdit: true }))),
  'PATCH /users/{user_id}': (api, { id, body }) =>
    buildResponse({ ...api.updateRecord(findById(api.users, id), body), canEdit: true }),
  'GET /users/{user_id}': (api, { id }) =>
    buildResponse({ ...findById(api.users, id), canEdit: true }),
  'POST /users': (api, { body }) => buildResponse({ ...buildUser(body), canEdit: true }, 201),
  'POST /users/{user_id}/password-reset': () => ({ status: 204 }),
  'GET /users/{user_id}/absences': () => buildPageResponse([]),
  'GET /tasks': api => buildPageResponse(api.tasks.map(task => ({ ...task, canManage: true }))),
  'POST /tasks': api => buildResponse({ items: api.tasks }, 201),
  'GET /tasks/{task_id}': readTask,
  'GET /recurrence-rules': api => buildPageResponse(api.recurrenceRules),
  'PUT /recurrence-rules/{rule_id}': (api, { id }) =>
    buildResponse(findById(api.recurrenceRules, id)),
  'GET /reviews/queue': listReviewQueue,
  'POST /reviews': createReview,
  'GET /shifts': api =>
    buildPageResponse(api.shifts.map(shift => ({ ...shift, canCorrect: true }))),
  'GET /shifts/hours': () => buildPageResponse([]),
  'GET /shifts/{shift_id}': (api, { id }) => buildResponse(findById(api.shifts, id)),
  'PUT /shifts/{shift_id}': (api, { id }) => buildResponse(findById(api.shifts, id)),
  'POST /shifts/{shift_id}/void': (api, { id }) => buildResponse(findById(api.shifts, id)),
  'GET /reports/team-day': readTeamDay,
};
