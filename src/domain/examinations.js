import { addMinutes } from 'date-fns';

/** Returns null for a test that has no time limit or has not started. */
export function getExpiryTime(task, template) {
  return task.startedAt && template.timeLimitMin
    ? addMinutes(task.startedAt, template.timeLimitMin)
    : null;
}

export function hasExpired(task, template, now) {
  const expiryTime = getExpiryTime(task, template);
  return expiryTime !== null && expiryTime <= now;
}
