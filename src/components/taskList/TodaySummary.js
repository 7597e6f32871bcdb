import { summariseToday } from '../../domain/homeTabs';
import { formatTimeUntil } from '../../utils/formatDates';
import { AppProgressBar, AppText, DetailText, InlineGroup, SurfaceCard } from '../ui';

export function TodaySummary({ groups, now }) {
  const { doneCount, totalCount, nextDueAt } = summariseToday(groups, now);
  if (totalCount === 0) {
    return null;
  }
  return (
    <SurfaceCard>
      <InlineGroup isSpread>
        <AppText variant="bodyMedium">{`${doneCount} of ${totalCount} done today`}</AppText>
        {nextDueAt && <DetailText>{`Next due ${formatTimeUntil(nextDueAt, now)}`}</DetailText>}
      </InlineGroup>
      <AppProgressBar
        fraction={doneCount / totalCount}
        color={doneCount === totalCount ? 'success' : 'primary'}
      />
    </SurfaceCard>
  );
}
