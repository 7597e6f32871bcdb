import { REVIEW_DECISIONS } from '../../config/labels';
import { InlineAlert } from '../ui';

export function ReviewAlert({ review }) {
  if (!review?.comment) {
    return null;
  }
  const { verb, icon, color } = REVIEW_DECISIONS[review.decision];
  return (
    <InlineAlert
      color={color}
      icon={icon}
      title={`${verb} by ${review.reviewerName}`}
      message={review.comment}
    />
  );
}
