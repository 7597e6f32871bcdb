// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
/** @import { operations } from './api' */
/** @import { Endpoint } from './httpClient' */
/** @import { Schemas } from '../domain/types' */

/** @type {Endpoint<void, Schemas['HealthRead']>} */
export const checkHealth = { method: 'GET', path: '/health' };

/** @type {Endpoint<Schemas['SignInRequest'], Schemas['SessionRead']>} */
export const signIn = { method: 'POST', path: '/auth/login' };

/** @type {Endpoint<Schemas['RefreshTokenRequest'], Schemas['SessionRead']>} */
export const refreshSession = { method: 'POST', path: '/auth/refresh' };

/** @type {Endpoint<Schemas['RefreshTokenRequest'], null>} */
export const signOut = { method: 'POST', path: '/auth/logout' };

/** @type {Endpoint<Schemas['PasswordChange'], null>} */
export const changePassword = { method: 'POST', path: '/auth/password' };

/** @type {Endpoint<operations['listDepartments']['parameters']['query'], Schemas['Page_DepartmentSummary_']>} */
export const listDepartments = { method: 'GET', path: '/departments' };

/** @type {Endpoint<Schemas['DepartmentCreate'], Schemas['DepartmentRead']>} */
export const createDepartment = { method: 'POST', path: '/departments' };

/** @type {Endpoint<{departmentId: string} & Schemas['DepartmentUpdate'], Schemas['DepartmentRead']>} */
export const renameDepartment = { method: 'PATCH', path: '/departments/{departmentId}' };

/** @type {Endpoint<{departmentId: string}, null>} */
export const deleteDepartment = { method: 'DELETE', path: '/departments/{departmentId}' };

/** @type {Endpoint<operations['listUsers']['parameters']['query'], Schemas['Page_UserRead_']>} */
export const listUsers = { method: 'GET', path: '/users' };

/** @type {Endpoint<Schemas['UserCreate'], Schemas['UserRead']>} */
export const createUser = { method: 'POST', path: '/users' };

/** @type {Endpoint<Schemas['ProfileUpdate'], Schemas['CurrentUserRead']>} */
export const updateProfile = { method: 'PUT', path: '/users/me/profile' };

/** @type {Endpoint<{userId: string}, Schemas['UserRead']>} */
export const readUser = { method: 'GET', path: '/users/{userId}' };

/** @type {Endpoint<{userId: string} & Schemas['UserUpdate'], Schemas['UserRead']>} */
export const updateUser = { method: 'PATCH', path: '/users/{userId}' };

/** @type {Endpoint<{userId: string} & Schemas['PasswordReset'], null>} */
export const resetPassword = { method: 'POST', path: '/users/{userId}/password-reset' };

/** @type {Endpoint<{userId: string} & operations['listAbsences']['parameters']['query'], Schemas['Page_AbsenceRead_']>} */
export const listAbsences = { method: 'GET', path: '/users/{userId}/absences' };

/** @type {Endpoint<{userId: string} & Schemas['AbsenceCreate'], Schemas['AbsenceRead']>} */
export const createAbsence = { method: 'POST', path: '/users/{userId}/absences' };

/** @type {Endpoint<{userId: string} & {absenceId: string}, null>} */
export const deleteAbsence = { method: 'DELETE', path: '/users/{userId}/absences/{absenceId}' };

/** @type {Endpoint<operations['listTemplates']['parameters']['query'], Schemas['Page_TemplateRead_']>} */
export const listTemplates = { method: 'GET', path: '/templates' };

/** @type {Endpoint<Schemas['TemplateCreate'], Schemas['TemplateRead']>} */
export const createTemplate = { method: 'POST', path: '/templates' };

/** @type {Endpoint<{templateId: string}, Schemas['TemplateRead']>} */
export const readTemplate = { method: 'GET', path: '/templates/{templateId}' };

/** @type {Endpoint<{templateId: string} & Schemas['TemplateUpdate'], Schemas['TemplateRead']>} */
export const updateTemplate = { method: 'PUT', path: '/templates/{templateId}' };

/** @type {Endpoint<{templateId: string}, null>} */
export const deleteDraft = { method: 'DELETE', path: '/templates/{templateId}' };

/** @type {Endpoint<{templateId: string}, Schemas['TemplateRead']>} */
export const archiveTemplate = { method: 'POST', path: '/templates/{templateId}/archive' };

/** @type {Endpoint<{templateId: string}, Schemas['TemplateRead']>} */
export const restoreTemplate = { method: 'POST', path: '/templates/{templateId}/restore' };

/** @type {Endpoint<operations['listTasks']['parameters']['query'], Schemas['Page_TaskListItem_']>} */
export const listTasks = { method: 'GET', path: '/tasks' };

/** @type {Endpoint<Schemas['AssignmentCreate'], Schemas['AssignmentRead']>} */
export const createAssignment = { method: 'POST', path: '/tasks' };

/** @type {Endpoint<{taskId: string}, Schemas['TaskDetail']>} */
export const readTask = { method: 'GET', path: '/tasks/{taskId}' };

/** @type {Endpoint<{taskId: string} & Schemas['TaskUpdate'], Schemas['TaskSummary']>} */
export const moveDeadline = { method: 'PATCH', path: '/tasks/{taskId}' };

/** @type {Endpoint<Schemas['CancellationCreate'], Schemas['CancellationRead']>} */
export const cancelTasks = { method: 'POST', path: '/tasks/cancel' };

/** @type {Endpoint<operations['listRules']['parameters']['query'], Schemas['Page_RecurrenceRuleRead_']>} */
export const listRules = { method: 'GET', path: '/recurrence-rules' };

/** @type {Endpoint<{ruleId: string} & Schemas['RecurrenceRuleUpdate'], Schemas['RecurrenceRuleRead']>} */
export const updateRule = { method: 'PUT', path: '/recurrence-rules/{ruleId}' };

/** @type {Endpoint<{ruleId: string}, null>} */
export const endRule = { method: 'DELETE', path: '/recurrence-rules/{ruleId}' };

/** @type {Endpoint<{ruleId: string}, Schemas['RecurrenceRuleRead']>} */
export const pauseRule = { method: 'POST', path: '/recurrence-rules/{ruleId}/pause' };

/** @type {Endpoint<{ruleId: string}, Schemas['RecurrenceRuleRead']>} */
export const resumeRule = { method: 'POST', path: '/recurrence-rules/{ruleId}/resume' };

/** @type {Endpoint<operations['listReviewQueue']['parameters']['query'], Schemas['ReviewQueuePage']>} */
export const listReviewQueue = { method: 'GET', path: '/reviews/queue' };

/** @type {Endpoint<Schemas['ReviewCreate'], Schemas['ReviewRead']>} */
export const createReview = { method: 'POST', path: '/reviews' };

/** @type {Endpoint<Schemas['BulkAcceptCreate'], Schemas['BulkAcceptRead']>} */
export const acceptCleanSubmissions = { method: 'POST', path: '/reviews/accept-clean' };

/** @type {Endpoint<Schemas['PhotoUpload'], Schemas['PhotoRead']>} */
export const uploadPhoto = { method: 'POST', path: '/photos' };

/** @type {Endpoint<{photoId: string} & operations['downloadPhoto']['parameters']['query'], null>} */
export const downloadPhoto = { method: 'GET', path: '/photos/{photoId}' };

/** @type {Endpoint<operations['listShifts']['parameters']['query'], Schemas['Page_ShiftListItem_']>} */
export const listShifts = { method: 'GET', path: '/shifts' };

/** @type {Endpoint<Schemas['ShiftCreate'], Schemas['ShiftRead']>} */
export const addShift = { method: 'POST', path: '/shifts' };

/** @type {Endpoint<operations['listHours']['parameters']['query'], Schemas['Page_HoursRead_']>} */
export const listHours = { method: 'GET', path: '/shifts/hours' };

/** @type {Endpoint<{shiftId: string}, Schemas['ShiftRead']>} */
export const readShift = { method: 'GET', path: '/shifts/{shiftId}' };

/** @type {Endpoint<{shiftId: string} & Schemas['ShiftUpdate'], Schemas['ShiftRead']>} */
export const correctShift = { method: 'PUT', path: '/shifts/{shiftId}' };

/** @type {Endpoint<{shiftId: string} & Schemas['ShiftVoid'], Schemas['ShiftRead']>} */
export const voidShift = { method: 'POST', path: '/shifts/{shiftId}/void' };

/** @type {Endpoint<operations['listTechRequests']['parameters']['query'], Schemas['Page_TechRequestRead_']>} */
export const listTechRequests = { method: 'GET', path: '/requests' };

/** @type {Endpoint<Schemas['TechRequestCreate'], Schemas['TechRequestRead']>} */
export const createTechRequest = { method: 'POST', path: '/requests' };

/** @type {Endpoint<{requestId: string}, Schemas['TechRequestRead']>} */
export const readTechRequest = { method: 'GET', path: '/requests/{requestId}' };

/** @type {Endpoint<{requestId: string} & Schemas['TechRequestUpdate'], Schemas['TechRequestRead']>} */
export const updateTechRequest = { method: 'PATCH', path: '/requests/{requestId}' };

/** @type {Endpoint<operations['readEfficiency']['parameters']['query'], Schemas['EfficiencyRead']>} */
export const readEfficiency = { method: 'GET', path: '/efficiency' };

/** @type {Endpoint<void, Schemas['TeamDay']>} */
export const readTeamDay = { method: 'GET', path: '/reports/team-day' };

/** @type {Endpoint<operations['listFormOverviews']['parameters']['query'], Schemas['FormOverviewList']>} */
export const listFormOverviews = { method: 'GET', path: '/reports/templates' };

/** @type {Endpoint<{templateId: string} & operations['readFormReport']['parameters']['query'], Schemas['FormReport']>} */
export const readFormReport = { method: 'GET', path: '/reports/templates/{templateId}' };

/** @type {Endpoint<{templateId: string} & operations['listRecords']['parameters']['query'], Schemas['Page_FormRecord_']>} */
export const listRecords = { method: 'GET', path: '/reports/templates/{templateId}/records' };

/** @type {Endpoint<{templateId: string} & operations['listReadings']['parameters']['query'], Schemas['ReadingList']>} */
export const listReadings = { method: 'GET', path: '/reports/templates/{templateId}/readings' };

/** @type {Endpoint<{templateId: string} & operations['listCertifications']['parameters']['query'], Schemas['CertificationList']>} */
export const listCertifications = { method: 'GET', path: '/reports/templates/{templateId}/people' };

/** @type {Endpoint<operations['pullChanges']['parameters']['query'], Schemas['PullResponse']>} */
export const pullChanges = { method: 'GET', path: '/sync' };

/** @type {Endpoint<Schemas['PushRequest'], Schemas['PushResponse']>} */
export const pushWrites = { method: 'POST', path: '/sync' };
