import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function formatCompletion({ taskCount, completedCount, responseCount }, formType) {
  if (formType.collectsResponses || taskCount === 0) {
    return formatCount(responseCount, formType.collectsResponses ? 'response' : 'record');
  }
  return `${completedCount} of ${taskCount} done`;
}

export function formatProblems({ missedCount, failedCount, findingCount }, formType) {
  return joinDetails(
    missedCount > 0 && `${missedCount} missed`,
    failedCount > 0 && `${failedCount} failed`,
    findingCount > 0 && !formType.isExamination && formatCount(findingCount, formType.findingNoun),
  );
}

/** Adds the section if another of `items` has the same text. */
export function formatItemName(item, items) {
  const isAmbiguous = items.some(other => other.id !== item.id && other.text === item.text);
  return joinDetails(isAmbiguous && item.section, item.text);
}
