import { useRef, useState } from 'react';
import { View } from 'react-native';

import { hasText } from '../../domain/answers';
import { findAnswerError } from '../../domain/answerValidation';
import { getItemKind } from '../../domain/itemKinds';
import limits from '../../domain/limits.json';
import { createStylesHook, spacing } from '../../theme';
import { formatItemTitle, formatRange } from '../../utils/formatAnswers';
import { joinDetails } from '../../utils/formatText';
import { AnswerControl } from '../answers/AnswerControl';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ConflictList } from '../sync/ConflictList';
import { DetailText, FieldError, InfoBadge, InputBox } from '../ui';
import { AttachmentButtons } from './AttachmentButtons';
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
export function FormItem({
  item,
  answer,
  number,
  authorName,
  showsErrors,
  isPhotoAccessDenied,
  extraActions,
  onChange,
  onBlur,
  onAddPhoto,
}) {
  const styles = useStyles();
  // It holds the item's id, because the list recycles this component for other items.
  const [commentingItemId, setCommentingItemId] = useState(null);
  const isCommenting = commentingItemId === item.id;
  const errorCode = findAnswerError(item, answer, { isPhotoAccessDenied });
  const hasError = showsErrors && errorCode !== null;
  const showsComment = isCommenting || hasText(answer.comment) || errorCode === 'comment_required';
  const range = formatRange(item);
  const { hasNarrowControl } = getItemKind(item);
  const commentRef = useRef(null);
  const buttonProps = { item, onAddComment: startComment, onAddPhoto };

  function startComment() {
    setCommentingItemId(item.id);
    commentRef.current?.focus();
  }

  function handleCommentBlur() {
    setCommentingItemId(null);
    onBlur?.();
  }

  return (
    <View
      role="group"
      aria-label={formatItemTitle(item, number)}
      style={[styles.item, item.visibleIf && styles.followUp, hasError && styles.invalidItem]}>
      <AttachmentButtons isShown={!hasNarrowControl} {...buttonProps}>
        <ItemHeading title={formatItemTitle(item, number)} details={[item.instructions]}>
          {(range || !item.required) && (
            <DetailText>{joinDetails(range, !item.required && 'Optional')}</DetailText>
          )}
          {item.critical && <InfoBadge label="Critical" color="error" />}
        </ItemHeading>
      </AttachmentButtons>
      <AttachmentButtons isShown={hasNarrowControl} {...buttonProps}>
        <AnswerControl
          item={item}
          answer={answer}
          hasError={hasError}
          onChange={onChange}
          onBlur={onBlur}
          onAddPhoto={onAddPhoto}
        />
      </AttachmentButtons>
      <PhotoGrid
        photoIds={answer.photoIds}
        onRemove={photoId => onChange({ photoIds: answer.photoIds.filter(id => id !== photoId) })}
      />
      {showsComment && (
        <InputBox
          key={item.id}
          ref={commentRef}
          label="Comment"
          placeholder={errorCode === 'comment_required' ? 'What did you do about it?' : 'Comment'}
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
      <ItemActions item={item} answer={answer} onChange={onChange}>
        {extraActions}
      </ItemActions>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  item: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  followUp: { paddingLeft: spacing.lg - 3, borderLeftWidth: 3, borderLeftColor: colors.primary },
  invalidItem: { backgroundColor: colors.errorContainer },
}));
