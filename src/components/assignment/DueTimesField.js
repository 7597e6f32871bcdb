import { format } from 'date-fns';

import limits from '../../domain/limits.json';
import { useDatePicker } from '../../hooks/useDatePicker';
import { toggleElement } from '../../utils/collections';
import { formatTimeOfDay, parseTimeOfDay } from '../../utils/formatDates';
import { InlineGroup, LabelledControl, OptionChip } from '../ui';

/** `value` holds a daily rule's times as "08:30", in order. */
export function DueTimesField({ value, hint, error, onChange }) {
  const openDatePicker = useDatePicker();

  function pickTime(replacedTime) {
    const otherTimes = value.filter(time => time !== replacedTime);
    openDatePicker({
      mode: 'time',
      value: parseTimeOfDay(replacedTime ?? value.at(-1)),
      onChange: date => onChange([...new Set([...otherTimes, format(date, 'HH:mm')])].sort()),
    });
  }

  return (
    <LabelledControl label="Due at" hint={hint} error={error}>
      <InlineGroup>
        {value.map(time => (
          <OptionChip
            key={time}
            role="button"
            label={formatTimeOfDay(time)}
            isSelected
            onPress={() => pickTime(time)}
            onRemove={value.length > 1 ? () => onChange(toggleElement(value, time)) : undefined}
          />
        ))}
        {value.length < limits.MAX_DUE_TIME_COUNT && (
          <OptionChip role="button" label="Add a time" icon="plus" onPress={() => pickTime()} />
        )}
      </InlineGroup>
    </LabelledControl>
  );
}
