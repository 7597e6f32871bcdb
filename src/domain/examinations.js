import { addMinutes } from 'date-fns';

/** @import { Task, TemplateVersion } from './types' */

/**
 * Returns null for a test that has no time limit or has not started.
 *
 * @param {Task} task
 * @param {TemplateVersion} template
 */
export function getExpiryTime(task, template) {
  return task.startedAt && template.timeLimitMin
    ? addMinutes(task.startedAt, template.timeLimitMin)
    : null;
}

/**
 * @param {Task} task
 * @param {TemplateVersion} template
 */
export function hasExpired(task, template, now) {
  const expiryTime = getExpiryTime(task, template);
  return expiryTime !== null && expiryTime <= now;
}
