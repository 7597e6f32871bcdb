import { useDatePicker } from '../../hooks/useDatePicker';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/formatDates';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';

/** A row that changes the date of `value`, and keeps its time. */
export function DateRow({ title, value, minimumDate, error, onChange }) {
  const now = useNow();
  const openDatePicker = useDatePicker();
  return (
    <ListRow
      icon="calendar-outline"
      title={title}
      value={formatDay(value, now)}
      onPress={() => openDatePicker({ mode: 'date', value, minimumDate, onChange })}>
      <FieldError message={error} />
    </ListRow>
  );
}
