import { formatCount } from '../../utils/formatNumbers';
import { InfoBadge, InlineGroup, ListRow } from '../ui';
import { HoursFigure } from './HoursFigure';

/** One person's total, marked if it can still change. */
export function HoursRow({
  hours: { shiftCount, workedMinutes, openCount, flaggedCount },
  ...rowProps
}) {
  return (
    <ListRow
      subtitle={formatCount(shiftCount, 'shift')}
      trailing={<HoursFigure minuteCount={workedMinutes} />}
      {...rowProps}>
      {openCount + flaggedCount > 0 && (
        <InlineGroup>
          {flaggedCount > 0 && <InfoBadge label={`${flaggedCount} flagged`} color="warning" />}
          {openCount > 0 && <InfoBadge label="Still on shift" color="info" />}
        </InlineGroup>
      )}
    </ListRow>
  );
}
