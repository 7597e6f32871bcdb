/** @import { Task, TemplateVersion, User } from './types' */

// Predicts the tasks that the server creates from a phone's write.

const UNSUBMITTED_FIELDS = {
  status: 'assigned',
  completionMode: 'all',
  dueAt: null,
  opensAt: null,
  closesAt: null,
  late: null,
  submittedAt: null,
  scorePct: null,
  respondentName: null,
  answers: [],
  submissions: [],
  reviews: [],
};

/** @param {Task} parent */
export function buildSurveyResponse(parent, id) {
  return { ...parent, ...UNSUBMITTED_FIELDS, id, origin: 'response', parentTaskId: parent.id };
}

/**
 * @param {TemplateVersion} template
 * @param {User} user
 */
export function buildOnDemandTask(
  { id, createdAt, label = '', subjectDepartmentId = null },
  template,
  user,
) {
  return {
    ...UNSUBMITTED_FIELDS,
    id,
    origin: 'on_demand',
    createdAt,
    label,
    subjectDepartmentId,
    templateId: template.templateId,
    templateVersion: template.version,
    templateName: template.name,
    type: template.type,
    assigneeId: user.id,
    assigneeName: user.displayName,
  };
}
