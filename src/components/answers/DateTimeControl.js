import { hasValidValue } from '../../domain/answers';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useClock } from '../../hooks/useNow';
import { formatCalendarDate, formatClockTime } from '../../utils/formatDates';
import { AppButton, EqualColumns } from '../ui';

export function DateTimeControl({ item, value, onChange }) {
  const getTime = useClock();
  const openDatePicker = useDatePicker();
  const changeInstant = instant => onChange(instant.toISOString());
  const pickPart = (mode, instant, onPick = changeInstant) =>
    openDatePicker({ mode, value: new Date(instant), onChange: onPick });

  if (hasValidValue(item, { value })) {
    return (
      <EqualColumns>
        <AppButton
          label={formatCalendarDate(value)}
          variant="secondary"
          onPress={() => pickPart('date', value)}
        />
        <AppButton
          label={formatClockTime(value)}
          variant="secondary"
          onPress={() => pickPart('time', value)}
        />
      </EqualColumns>
    );
  }
  return (
    <EqualColumns>
      <AppButton
        label="Now"
        variant="secondary"
        icon="clock-check-outline"
        onPress={() => changeInstant(getTime())}
      />
      <AppButton
        label="Choose"
        variant="secondary"
        icon="calendar-outline"
        onPress={() => pickPart('date', getTime(), date => pickPart('time', date))}
      />
    </EqualColumns>
  );
}
