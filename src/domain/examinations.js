import { addDays, minutesToMilliseconds } from 'date-fns';

import { FORM_TYPES } from './formTypes';
import limits from './limits.json';

/** @import { Task, TemplateVersion } from './types' */
/**
 * Returns Infinity for a test without a time limit.
 *
 * @param {TemplateVersion} template
 */
export function getTimeLimitMs(template) {
  return template.timeLimitMin ? minutesToMilliseconds(template.timeLimitMin) : Infinity;
}

/**
 * Advances a running test's {elapsedMs, deviceTimeMs} by whichever clock has moved furthest, so
 * that setting one back gains nothing.
 */
export function advanceElapsedTime(progress, { deviceTimeMs, monotonicDeltaMs, sinceStartMs }) {
  const deviceDeltaMs = deviceTimeMs - (progress.deviceTimeMs ?? deviceTimeMs);
  const elapsedMs = progress.elapsedMs + Math.max(monotonicDeltaMs, deviceDeltaMs);
  return { elapsedMs: Math.max(elapsedMs, sinceStartMs), deviceTimeMs };
}

/** @param {Task} task */
export function hasCertificate(task) {
  return (
    FORM_TYPES[task.type].isExamination &&
    task.passed === true &&
    !task.isSubmissionPending &&
    !task.hasUnsavedGrades
  );
}

/** @returns {'valid' | 'expiring' | 'expired'} */
export function getCertificateStatus({ validUntil }, now) {
  if (!validUntil || Date.parse(validUntil) > addDays(now, limits.CERTIFICATE_EXPIRING_DAYS)) {
    return 'valid';
  }
  return Date.parse(validUntil) > now ? 'expiring' : 'expired';
}

/**
 * Unlike any other task, such an attempt stays cancelled when its submission arrives.
 *
 * @param {Task} task
 */
export function isAttemptCancelled(task) {
  return FORM_TYPES[task.type].isExamination && task.cancellationCause === 'manager';
}
