// The report's groups about earlier versions of the answers. Snapshots exist only online.
import { isScoreProvisional } from '../../domain/tasks';

const LATE_TITLES = {
  late_draft: 'Draft received after the submission',
  late_submission: 'Submission received after the review',
};

/** One row for each of `entries` on which any of `snapshots` differs from the current answer. */
export function buildDifferenceRows(snapshots, entries) {
  return entries
    .map(entry => ({
      id: entry.item.id,
      type: 'difference',
      entry,
      snapshots: snapshots.filter(snapshot => snapshot.differingItemIds.includes(entry.item.id)),
    }))
    .filter(row => row.snapshots.length > 0);
}

export function buildDifferenceGroups({ status, snapshots = [] }, entries) {
  const comparedSnapshots = status === 'submitted' ? snapshots : [];
  const returnSnapshots = comparedSnapshots.filter(({ kind }) => kind === 'return').slice(-1);
  const changedRows = buildDifferenceRows(returnSnapshots, entries);
  const isUnchanged = returnSnapshots.length > 0 && changedRows.length === 0;
  const unreviewedSnapshots = snapshots.filter(
    ({ kind, isReviewed }) => kind !== 'return' && !isReviewed,
  );
  return [
    { title: 'Answers differ', items: buildDifferenceRows(unreviewedSnapshots, entries) },
    {
      title: 'Changed since it was returned',
      items: isUnchanged ? [{ id: 'unchanged', type: 'unchanged' }] : changedRows,
    },
  ];
}

function getSubmissionTitle({ submissionNumber }, reviews) {
  if (submissionNumber === 1) {
    return 'Submitted';
  }
  return reviews.some(review => review.submissionNumber === submissionNumber - 1)
    ? 'Resubmitted'
    : 'Also submitted';
}

/** Each row is {title, at} with a review, or with any of a score and a snapshot. */
export function buildHistoryRows(task) {
  const { submissions, reviews, snapshots = [] } = task;
  const reviewRows = reviews.map(review => ({ review, at: review.at, receivedAt: review.at }));
  const rows = submissions.flatMap(submission => {
    const hasSameNumber = entry => entry.submissionNumber === submission.submissionNumber;
    return [
      {
        title: getSubmissionTitle(submission, reviews),
        at: submission.submittedAt,
        receivedAt: submission.receivedAt,
        scorePct:
          isScoreProvisional(task) && submission === submissions.at(-1)
            ? null
            : submission.scorePct,
        snapshot: snapshots.find(hasSameNumber),
      },
      ...reviewRows.filter(({ review }) => hasSameNumber(review)),
    ];
  });
  const lateRows = snapshots
    .filter(({ kind }) => kind in LATE_TITLES)
    .map(snapshot => ({
      title: LATE_TITLES[snapshot.kind],
      at: snapshot.submittedAt,
      receivedAt: snapshot.receivedAt,
      snapshot,
    }));
  // A queued submission has no time of receipt, and stays last.
  const getReceiptTime = row => Date.parse(row.receivedAt) || Number.MAX_VALUE;
  return [...rows, ...lateRows]
    .sort((first, second) => getReceiptTime(first) - getReceiptTime(second))
    .map((row, index) => ({ ...row, id: index, type: 'history' }));
}
