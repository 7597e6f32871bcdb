import { CORRECTION_VERBS } from '../../config/labels';
import { formatDayAndTime } from '../../utils/formatDates';
import { capitaliseText } from '../../utils/formatText';
import { AppText, DetailText, ListRow, ListSection } from '../ui';

function describePreviousTimes({ previousStart, previousEnd, previousBreakMinutes }, now) {
  const end = previousEnd ? `to ${formatDayAndTime(previousEnd, now)}` : 'with no clock-out';
  return `Was ${formatDayAndTime(previousStart, now)} ${end}; breaks ${previousBreakMinutes} min`;
}

export function CorrectionHistory({ corrections, now }) {
  return (
    <ListSection title="History">
      {corrections.map((correction, index) => (
        <ListRow
          key={index}
          title={`${CORRECTION_VERBS[correction.action]} by ${correction.correctorName}`}
          subtitle={capitaliseText(formatDayAndTime(correction.at, now))}>
          <AppText>{`“${correction.reason}”`}</AppText>
          {correction.previousStart && (
            <DetailText>{describePreviousTimes(correction, now)}</DetailText>
          )}
        </ListRow>
      ))}
    </ListSection>
  );
}
