import { getInvalidText, hasText, hasValidValue, isNotApplicable } from './answers';
import { getItemKind } from './itemKinds';
import { scoreItem } from './itemScoring';
import { pairVisibleAnswers } from './visibility';

/** @import { Answer, TemplateItem } from './types' */

function findEvidenceError(item, answer, isPhotoAccessDenied) {
  if (item.evidenceOnFail === 'photo' && answer.photoIds.length > 0) {
    return null;
  }
  if (item.evidenceOnFail === 'photo' && !isPhotoAccessDenied) {
    return 'photo_required';
  }
  return item.evidenceOnFail === 'none' || hasText(answer.comment) ? null : 'comment_required';
}

/**
 * Returns the code of the error that blocks submission, or null.
 *
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function findAnswerError(item, answer, { isPhotoAccessDenied }) {
  if (isNotApplicable(item, answer)) {
    return null;
  }
  if (!hasValidValue(item, answer)) {
    if (getItemKind(item).isCalculated) {
      return null;
    }
    if (!getItemKind(item).isAnsweredByPhotos && getInvalidText(answer) !== '') {
      return 'invalid_value';
    }
    return item.required ? 'required' : null;
  }
  const needsEvidence = !getItemKind(item).isGraded && scoreItem(item, answer).failed;
  return needsEvidence ? findEvidenceError(item, answer, isPhotoAccessDenied) : null;
}

/**
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 */
export function findInvalidItemIds(items, answers, options) {
  return pairVisibleAnswers(items, answers)
    .filter(({ item, answer }) => findAnswerError(item, answer, options))
    .map(({ item }) => item.id);
}
