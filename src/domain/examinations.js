import { minutesToMilliseconds } from 'date-fns';

/** @import { TemplateVersion } from './types' */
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
