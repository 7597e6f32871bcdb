// Converts between the Assign form's values and the API's assignments and rules.
import { addDays, addHours, format, parseISO, set } from 'date-fns';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_DUE_TIME = { hours: 17, minutes: 0, seconds: 0, milliseconds: 0 };

/** 17:00 today, or tomorrow if that is less than an hour away. */
function getDefaultDeadline(now) {
  const today = set(now, DEFAULT_DUE_TIME);
  return today > addHours(now, 1) ? today : addDays(today, 1);
}

export function createInitialValues({ templateId = null, people = [], label = '' }, now) {
  return {
    templateId,
    audience: { mode: 'people', people, departmentIds: [] },
    completionMode: null,
    label,
    subjectDepartmentId: null,
    freq: 'none',
    // A daily rule takes only its date from dueAt.
    dueAt: getDefaultDeadline(now),
    dueTimes: ['17:00'],
    weekdays: ALL_WEEKDAYS,
    opensBeforeMin: null,
    closesAfterMin: null,
  };
}

export function convertRuleToValues(rule) {
  const { templateId, departmentId, completionMode, label, subjectDepartmentId, freq } = rule;
  return {
    templateId,
    audience: {
      mode: departmentId ? 'departments' : 'people',
      people: rule.assignees,
      departmentIds: departmentId ? [departmentId] : [],
    },
    completionMode,
    label,
    subjectDepartmentId,
    freq,
    dueAt: parseISO(`${rule.nextDate}T${rule.dueTime}`),
    dueTimes: rule.dueTimes.map(time => time.slice(0, 5)),
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : ALL_WEEKDAYS,
    opensBeforeMin: rule.opensBeforeMin,
    closesAfterMin: rule.closesAfterMin,
  };
}

/** Returns one request for the chosen people, or one for each chosen department. */
export function convertToRequests({ audience, dueAt, dueTimes, weekdays, ...values }, canShare) {
  const isDaily = values.freq === 'daily';
  // A rule's days and times are the organisation's. Without an offset, the server reads them so.
  const ruleTiming = {
    dueAt: format(dueAt, "yyyy-MM-dd'T'HH:mm:ss"),
    dueTimes: isDaily ? dueTimes : [format(dueAt, 'HH:mm')],
    weekdays: isDaily && weekdays.length < ALL_WEEKDAYS.length ? weekdays : [],
  };
  const request = {
    ...values,
    ...(values.freq === 'none' ? { dueAt: dueAt.toISOString() } : ruleTiming),
    completionMode: canShare ? values.completionMode : 'all',
  };
  return audience.mode === 'people'
    ? [{ ...request, assigneeIds: audience.people.map(({ id }) => id) }]
    : audience.departmentIds.map(departmentId => ({ ...request, departmentId }));
}

export function countAssignees({ mode, people, departmentIds }, departments) {
  return mode === 'people'
    ? people.length
    : departments
        .filter(({ id }) => departmentIds.includes(id))
        .reduce((sum, { assignableCount }) => sum + assignableCount, 0);
}
