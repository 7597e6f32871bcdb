import { CORRECTION_VERBS } from '../../config/labels';
import { formatDayAndTime } from '../../utils/formatDates';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { AppText, DetailText, ListRow, ListSection } from '../ui';

function listChanges(correction, now) {
  const formatTime = instant => (instant ? formatDayAndTime(instant, now) : 'none');
  const formatters = {
    Start: ['Start', formatTime],
    End: ['End', formatTime],
    BreakMinutes: ['Breaks', minuteCount => `${minuteCount} min`],
  };
  return Object.entries(formatters).flatMap(([field, [label, formatValue]]) => {
    const [before, after] = [correction[`previous${field}`], correction[`new${field}`]].map(
      formatValue,
    );
    if (correction.action === 'add') {
      return `${label}: ${after}`;
    }
    return before === after ? [] : `${label}: ${after} (was ${before})`;
  });
}

export function CorrectionHistory({ shift: { userId, corrections = [] }, now }) {
  return (
    corrections.length > 0 && (
      <ListSection title="History">
        {corrections.map((correction, index) => (
          <ListRow
            key={index}
            title={`${CORRECTION_VERBS[correction.action]} by ${correction.correctorName}`}
            subtitle={joinDetails(
              capitaliseText(formatDayAndTime(correction.at, now)),
              correction.correctorId === userId && 'Their own shift, as the only admin',
            )}>
            <AppText>{`“${correction.reason}”`}</AppText>
            {listChanges(correction, now).map(text => (
              <DetailText key={text}>{text}</DetailText>
            ))}
          </ListRow>
        ))}
      </ListSection>
    )
  );
}
