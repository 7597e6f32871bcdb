import { useDatePicker } from '../../hooks/useDatePicker';
import { useNow } from '../../hooks/useNow';
import { formatClockTime, formatDay } from '../../utils/formatDates';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

export function DateTimeSection({
  title,
  detail,
  dateLabel = 'Date',
  value,
  minimumDate,
  error,
  onChange,
}) {
  const now = useNow();
  const openDatePicker = useDatePicker();
  return (
    <ListSection title={title} detail={detail} error={error}>
      <ListRow
        icon="calendar-outline"
        title={dateLabel}
        value={formatDay(value, now)}
        onPress={() => openDatePicker({ mode: 'date', value, minimumDate, onChange })}
      />
      <ListRow
        icon="clock-outline"
        title="Time"
        value={formatClockTime(value)}
        onPress={() => openDatePicker({ mode: 'time', value, onChange })}
      />
    </ListSection>
  );
}
