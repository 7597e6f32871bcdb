import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getFieldMessage } from '../../config/errorMessages';
import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { useAdapters, useOpenSheet } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCreateEndpoint } from '../../hooks/useEndpoint';
import { waitForDoubleTapWindow } from '../../hooks/useSingleTap';
import * as endpoints from '../../services/endpoints';
import { logUnexpectedError } from '../../services/errors';
import { callEndpoint } from '../../store/api/serverApi';
import { formatCount } from '../../utils/formatNumbers';
import { createRequiredRule } from '../../utils/formRules';
import { showMessage } from '../../utils/showMessage';
import { ConfirmSheet, TextPromptSheet } from '../ui';

const COMMENT_INPUT = {
  name: 'comment',
  label: 'Comment',
  multiline: true,
  maxLength: limits.MAX_LONG_TEXT_LENGTH,
};

/** `grades` maps item ids to points. Opened from the queue, a decision leads to the next task. */
export function useReviewActions(task, grades) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { logger } = useAdapters();
  const createReview = useCreateEndpoint(endpoints.createReview);
  const [isDecided, setIsDecided] = useState(false);
  const { isFromQueue } = useRoute().params;

  const recipientName = task.completionMode === 'any' ? 'the team' : task.assigneeName;

  async function findNextTask() {
    try {
      const { items } = await dispatch(callEndpoint(endpoints.listReviewQueue, { limit: 2 }));
      return items.find(({ id }) => id !== task.id);
    } catch (error) {
      logUnexpectedError(logger, 'Loading the next submission', error);
      return undefined;
    }
  }

  async function submitDecision(decision, comment) {
    await createReview({
      taskId: task.id,
      taskRevision: task.revision,
      decision,
      comment,
      grades: Object.entries(grades).map(([itemId, earned]) => ({ itemId, earned })),
    });
    setIsDecided(true);
    // A double tap must not accept the next submission unseen.
    const [nextTask] = isFromQueue
      ? await Promise.all([findNextTask(), waitForDoubleTapWindow()])
      : [];
    showMessage(
      decision === 'accept'
        ? `Accepted ${task.assigneeName}’s work`
        : `Returned to ${recipientName}`,
    );
    if (nextTask) {
      navigation.setParams({ taskId: nextTask.id });
    } else if (isFromQueue && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function promptForReturn() {
    openSheet(TextPromptSheet, {
      title: `Return to ${recipientName}`,
      message: 'They will see your comment, correct the form and submit it again.',
      input: { ...COMMENT_INPUT, rules: createRequiredRule('Say what needs to change.') },
      confirmLabel: 'Return',
      onSubmit: comment => submitDecision('return', comment),
    });
  }

  function promptForAcceptance() {
    openSheet(TextPromptSheet, {
      title: 'Accept with a comment',
      input: COMMENT_INPUT,
      confirmLabel: 'Accept',
      onSubmit: comment => submitDecision('accept', comment),
    });
  }

  function checkGrades(onContinue) {
    if (task.ungradedCount === 0) {
      onContinue();
    } else if (FORM_TYPES[task.type].isExamination) {
      showMessage(getFieldMessage({ code: 'grades_required' }), 'error');
    } else {
      openSheet(ConfirmSheet, {
        title: 'Accept without grading?',
        message: `${formatCount(task.ungradedCount, 'answer has', 'answers have')} no grade and will be left out of the score.`,
        confirmLabel: 'Continue',
        onConfirm: onContinue,
      });
    }
  }

  const acceptance = useAsyncAction(() => submitDecision('accept', ''));
  return {
    acceptance,
    isDecided,
    promptForReturn,
    requestAcceptance: () => checkGrades(acceptance.run),
    promptForAcceptance: () => checkGrades(promptForAcceptance),
  };
}
