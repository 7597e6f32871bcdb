import { FORM_TYPES } from '../domain/formTypes';
import { isTaskOpen } from '../domain/tasks';
import { formatClockTime, formatInstant } from './formatDates';

/** @import { Task } from '../domain/types' */

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function capitaliseText(text) {
  return text.charAt(0).toLocaleUpperCase() + text.slice(1);
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toLocaleUpperCase();
}

export function formatTaskLabel({ label, subjectDepartmentName }) {
  return joinDetails(subjectDepartmentName, label);
}

/** @param {Task} task */
export function formatTaskTitle(task) {
  return joinDetails(task.templateName, formatTaskLabel(task));
}

/** A shared task has an assignee only once it is submitted. */
export function formatAssignee({ assigneeName, departmentName, memberIds }) {
  return (
    assigneeName ?? (departmentName ? `${departmentName} team` : `Team of ${memberIds.length}`)
  );
}

/**
 * Below a heading that names the day, `isTimeOnly` omits it.
 *
 * @param {Task} task
 */
export function formatTaskTime(task, now, isTimeOnly) {
  const formatValue = isTimeOnly ? formatClockTime : formatInstant;
  if (!isTaskOpen(task)) {
    return capitaliseText(formatValue(task.submittedAt, now));
  }
  return `${task.dueAt ? 'Due' : 'Started'} ${formatValue(task.dueAt ?? task.createdAt, now)}`;
}

export function formatTypeFilter(type) {
  return FORM_TYPES[type]?.pluralLabel ?? 'All form types';
}
