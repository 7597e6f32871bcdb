import { hasText, hasValidValue, isNotApplicable, pairAnswers } from './answers';
import { GRADED_KINDS, scoreItem } from './scoring';

function findEvidenceError(item, answer, isPhotoAccessDenied) {
  if (item.evidenceOnFail === 'photo' && answer.photoIds.length > 0) {
    return null;
  }
  if (item.evidenceOnFail === 'photo' && !isPhotoAccessDenied) {
    return 'photo_required';
  }
  return item.evidenceOnFail === 'none' || hasText(answer.comment) ? null : 'comment_required';
}

/** Returns the code of the error that blocks submission, or null. */
export function findAnswerError(item, answer, { isPhotoAccessDenied }) {
  if (isNotApplicable(item, answer)) {
    return null;
  }
  if (!hasValidValue(item, answer)) {
    if (item.kind !== 'photo' && hasText(answer.value)) {
      return 'invalid_value';
    }
    return item.required ? 'required' : null;
  }
  const needsEvidence = !GRADED_KINDS.includes(item.kind) && scoreItem(item, answer).failed;
  return needsEvidence ? findEvidenceError(item, answer, isPhotoAccessDenied) : null;
}

export function findInvalidItemIds(items, answers, options) {
  return pairAnswers(items, answers)
    .filter(({ item, answer }) => findAnswerError(item, answer, options))
    .map(({ item }) => item.id);
}
