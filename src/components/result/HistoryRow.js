import { REVIEW_DECISIONS } from '../../config/labels';
import { useOpenSheet } from '../../hooks/contexts';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { AppIcon, AppText, ListRow } from '../ui';
import { SnapshotSheet } from './SnapshotSheet';

/** Shows one of buildHistoryRows. An entry that differs from the current answers can be opened. */
export function HistoryRow({ row: { title, at, scorePct, snapshot, review }, entries, now }) {
  const openSheet = useOpenSheet();
  const time = capitaliseText(formatDayAndTime(at, now));
  if (!review) {
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(time, snapshot?.authorName)}
        value={scorePct ? formatPercent(scorePct) : undefined}
        leading={<AppIcon name="send-outline" color="info" />}
        onPress={
          snapshot?.differingItemIds.length > 0
            ? () => openSheet(SnapshotSheet, { title, snapshot, entries })
            : undefined
        }
      />
    );
  }
  const { verb, icon, color } = REVIEW_DECISIONS[review.decision];
  return (
    <ListRow
      title={`${verb} by ${review.reviewerName}`}
      subtitle={time}
      leading={<AppIcon name={icon} color={color} />}>
      {review.comment !== '' && <AppText selectable>{`“${review.comment}”`}</AppText>}
    </ListRow>
  );
}
