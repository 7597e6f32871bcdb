import { REVIEW_DECISIONS } from '../../config/labels';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { capitaliseText } from '../../utils/formatText';
import { AppIcon, AppText, ListRow } from '../ui';

/** Shows either a submission or a review. */
export function HistoryRow({ submission, review, now }) {
  const subtitle = capitaliseText(formatDayAndTime(submission?.submittedAt ?? review.at, now));
  if (submission) {
    return (
      <ListRow
        title={submission.submissionNumber === 1 ? 'Submitted' : 'Resubmitted'}
        subtitle={subtitle}
        value={submission.scorePct === null ? undefined : formatPercent(submission.scorePct)}
        leading={<AppIcon name="send-outline" color="info" />}
      />
    );
  }
  const { verb, icon, color } = REVIEW_DECISIONS[review.decision];
  return (
    <ListRow
      title={`${verb} by ${review.reviewerName}`}
      subtitle={subtitle}
      leading={<AppIcon name={icon} color={color} />}>
      {review.comment !== '' && <AppText selectable>{`“${review.comment}”`}</AppText>}
    </ListRow>
  );
}
