import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import limits from '../../domain/limits.json';
import { useOpenSheet } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCreateEndpoint } from '../../hooks/useEndpoint';
import { waitForDoubleTapWindow } from '../../hooks/useSingleTap';
import { callEndpoint } from '../../store/serverApi';
import { createRequiredRule } from '../../utils/formRules';
import { showMessage } from '../../utils/showMessage';
import { TextPromptSheet } from '../ui';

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
  const createReview = useCreateEndpoint('createReview');
  const { isFromQueue } = useRoute().params;

  async function findNextTask() {
    const queue = await dispatch(callEndpoint('listReviewQueue', { limit: 2 })).catch(() => null);
    return queue?.pages[0].items.find(({ id }) => id !== task.id);
  }

  async function submitDecision(decision, comment) {
    // A double tap must not accept the next submission unseen.
    const doubleTapDelay = waitForDoubleTapWindow();
    await createReview({
      taskId: task.id,
      taskRevision: task.revision,
      decision,
      comment,
      grades: Object.entries(grades).map(([itemId, earned]) => ({ itemId, earned })),
    });
    showMessage(
      decision === 'accept'
        ? `Accepted ${task.assigneeName}’s work`
        : `Returned to ${task.assigneeName}`,
    );
    if (!isFromQueue) {
      return;
    }
    const [nextTask] = await Promise.all([findNextTask(), doubleTapDelay]);
    if (nextTask) {
      navigation.setParams({ taskId: nextTask.id });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function promptForReturn() {
    openSheet(TextPromptSheet, {
      title: `Return to ${task.assigneeName}`,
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

  const acceptance = useAsyncAction(() => submitDecision('accept', ''));
  return { acceptance, promptForReturn, promptForAcceptance };
}
