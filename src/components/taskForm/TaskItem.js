import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ANSWER_FIELD_NAMES, EMPTY_ANSWER } from '../../domain/answers';
import { hasEqualFields } from '../../domain/changes';
import { getItemKind } from '../../domain/itemKinds';
import { scoreItem } from '../../domain/itemScoring';
import { useAdapters, useRuntime } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectIsPhotoAccessDenied } from '../../store/device/deviceSlice';
import { attachAnswerPhotos } from '../../store/photos/photoThunks';
import { selectVisiblePairs } from '../../store/tasks/taskSelectors';
import { changeAnswer } from '../../store/tasks/taskThunks';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { TechRequestLink, useItemRequest } from '../techRequests/TechRequestLink';
import { FormItem } from './FormItem';
import { useTaskMetadata } from './useTaskMetadata';

function isSameAnswer(first, second) {
  return (
    first === second ||
    hasEqualFields(first, second, [...ANSWER_FIELD_NAMES, 'givenBy', 'conflicts'])
  );
}

function getDeniedHint(item) {
  if (getItemKind(item).isAnsweredByPhotos && item.required) {
    return 'This item cannot be submitted without one.';
  }
  return item.evidenceOnFail === 'photo'
    ? 'Without it, describe any problem in a comment.'
    : 'You can still answer and submit without a photo.';
}

/** Connects a FormItem to the store, so that an answer re-renders only its own item. */
export const TaskItem = memo(function TaskItem({ taskId, item, ...cardProps }) {
  const dispatch = useDispatch();
  const { saveState } = useRuntime();
  const { haptics } = useAdapters();
  const openPhotoPicker = usePhotoPicker();
  const selectPair = state => selectVisiblePairs(state, taskId).get(item.id);
  const answer = useSelector(state => selectPair(state)?.answer ?? EMPTY_ANSWER, isSameAnswer);
  const number = useSelector(state => selectPair(state)?.number);
  const task = useTaskMetadata(taskId);
  const request = useItemRequest(task, item.id);
  const user = useCurrentUser();
  const isPhotoAccessDenied = useSelector(selectIsPhotoAccessDenied);

  function handleChange(fields) {
    dispatch(changeAnswer(taskId, item.id, fields));
    if (fields.notApplicable || (fields.value && !getItemKind(item).isTyped)) {
      haptics.playTap();
    }
  }

  function addPhoto() {
    openPhotoPicker({
      itemId: item.id,
      photoCount: answer.photoIds.length,
      deniedHint: getDeniedHint(item),
      onPick: photoIds => dispatch(attachAnswerPhotos(taskId, item.id, photoIds)),
    });
  }

  return (
    <FormItem
      item={item}
      answer={answer}
      number={number}
      authorName={answer.givenBy?.id === user.id ? undefined : answer.givenBy?.name}
      isPhotoAccessDenied={isPhotoAccessDenied}
      onChange={handleChange}
      onBlur={saveState}
      onAddPhoto={addPhoto}
      extraActions={
        (request || scoreItem(item, answer).failed) && (
          <TechRequestLink request={request} task={task} item={item} answer={answer} />
        )
      }
      {...cardProps}
    />
  );
});
