import { useState } from 'react';

import { hasText } from '../../domain/answers';
import { findAnswerError } from '../../domain/answerValidation';
import { getItemKind } from '../../domain/itemKinds';
import limits from '../../domain/limits.json';
import { formatItemTitle, formatRange } from '../../utils/formatAnswers';
import { joinDetails } from '../../utils/formatText';
import { AnswerControl } from '../answers/AnswerControl';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ConflictList } from '../sync/ConflictList';
import { DetailText, FieldError, InfoBadge, InputBox, SurfaceCard } from '../ui';
import { ItemActions } from './ItemActions';
import { ItemHeading } from './ItemHeading';

// Evidence is asked for as soon as an answer fails. A control explains its own invalid value.
const EVIDENCE_MESSAGES = {
  comment_required: 'Add a comment that says what is wrong',
  photo_required: 'Add a photo that shows what is wrong',
};

function getRequiredMessage(item, isPhotoAccessDenied) {
  return getItemKind(item).isAnsweredByPhotos && isPhotoAccessDenied
    ? 'This item needs a photo. Allow camera access in Settings.'
    : 'Answer this item to submit';
}

/** One question of a form. `showsErrors` is set after a blocked Submit. */
export function ItemCard({
  item,
  answer,
  authorName,
  showsErrors,
  isPhotoAccessDenied,
  extraActions,
  onChange,
  onBlur,
  onAddPhoto,
}) {
  // It holds the item's id, because the list recycles this component for other items.
  const [commentingItemId, setCommentingItemId] = useState(null);
  const isCommenting = commentingItemId === item.id;
  const errorCode = findAnswerError(item, answer, { isPhotoAccessDenied });
  const hasError = showsErrors && errorCode !== null;
  const showsComment = isCommenting || hasText(answer.comment) || errorCode === 'comment_required';
  const range = formatRange(item);

  function handleCommentBlur() {
    setCommentingItemId(null);
    onBlur?.();
  }

  return (
    <SurfaceCard role="group" aria-label={formatItemTitle(item)} hasError={hasError}>
      <ItemHeading
        title={formatItemTitle(item)}
        details={[
          item.instructions,
          joinDetails(range && `Allowed: ${range}`, !item.required && 'Optional'),
        ]}
        badge={item.critical && <InfoBadge label="Critical" color="error" />}
      />
      <AnswerControl
        item={item}
        answer={answer}

        hasError={hasError}
        onChange={onChange}
        onBlur={onBlur}
        onAddPhoto={onAddPhoto}
      />
      <PhotoGrid
        photoIds={answer.photoIds}
        onRemove={photoId => onChange({ photoIds: answer.photoIds.filter(id => id !== photoId) })}
      />
      {showsComment && (
        <InputBox
          key={item.id}
          label="Comment"
          placeholder="Comment"
          value={answer.comment ?? ''}
          maxLength={limits.MAX_LONG_TEXT_LENGTH}
          multiline
          autoFocus={isCommenting}
          onChangeText={comment => onChange({ comment: comment || null })}
          onFocus={() => setCommentingItemId(item.id)}
          onBlur={handleCommentBlur}
        />
      )}
      {authorName && <DetailText>{`Answered by ${authorName}`}</DetailText>}
      <ConflictList conflicts={answer.conflicts} item={item} />
      <FieldError
        message={
          hasError && errorCode === 'required'
            ? getRequiredMessage(item, isPhotoAccessDenied)
            : EVIDENCE_MESSAGES[errorCode]
        }
      />
      <ItemActions
        item={item}
        answer={answer}
        onChange={onChange}
        onAddComment={showsComment ? undefined : () => setCommentingItemId(item.id)}
        onAddPhoto={onAddPhoto}>
        {extraActions}
      </ItemActions>
    </SurfaceCard>
  );
}
