import { useDatePicker } from '../../hooks/useDatePicker';
import { formatClockTime } from '../../utils/formatDates';
import { DateRow } from './DateRow';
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
  const openDatePicker = useDatePicker();
  return (
    <ListSection title={title} detail={detail} error={error}>
      <DateRow title={dateLabel} value={value} minimumDate={minimumDate} onChange={onChange} />
      <ListRow
        icon="clock-outline"
        title="Time"
        value={formatClockTime(value)}
        onPress={() => openDatePicker({ mode: 'time', value, onChange })}
      />
    </ListSection>
  );
}
