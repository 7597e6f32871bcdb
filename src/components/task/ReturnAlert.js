import { InlineAlert } from '../ui';

export function ReturnAlert({ review }) {
  return review ? (
    <InlineAlert
      icon="undo-variant"
      title={`Returned by ${review.reviewerName}`}
      message={review.comment}
    />
  ) : null;
}
