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
    audience: { mode: 'people', people, departmentId: null },
    completionMode: 'all',
    label,
    dueAt: getDefaultDeadline(now),
    freq: 'none',
    weekdays: ALL_WEEKDAYS,
  };
}

export function convertRuleToValues(rule) {
  const { templateId, departmentId, completionMode, label, freq } = rule;
  return {
    templateId,
    audience: {
      mode: departmentId ? 'department' : 'people',
      people: rule.assignees,
      departmentId,
    },
    completionMode,
    label,
    dueAt: parseISO(rule.nextLocalDueAt),
    freq,
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : ALL_WEEKDAYS,
  };
}

export function convertToRequest({ audience, dueAt, weekdays, ...values }) {
  const isLimitedToWeekdays = values.freq === 'daily' && weekdays.length < ALL_WEEKDAYS.length;
  return {
    ...values,
    ...(audience.mode === 'people'
      ? { assigneeIds: audience.people.map(({ id }) => id) }
      : { departmentId: audience.departmentId }),
    // A rule's days and time are the organisation's. Without an offset, the server reads them so.
    dueAt: values.freq === 'none' ? dueAt.toISOString() : format(dueAt, "yyyy-MM-dd'T'HH:mm:ss"),
    weekdays: isLimitedToWeekdays ? weekdays : [],
  };
}

export function countAssignees({ mode, people, departmentId }, departments) {
  if (mode === 'people') {
    return people.length;
  }
  return departments.find(({ id }) => id === departmentId)?.assignableCount ?? 0;
}
