import { set } from 'date-fns';

import { useAdapters, useOpenSheet } from './contexts';

function combineDateAndTime(date, time) {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** Returns a function that changes the date or the time of `value`; Android cannot pick both. */
export function useDatePicker() {
  const { DatePicker } = useAdapters();
  const openSheet = useOpenSheet();
  return ({ mode, value, minimumDate, onChange }) =>
    openSheet(DatePicker, {
      mode,
      value,
      minimumDate,
      title: mode === 'date' ? 'Choose a date' : 'Choose a time',
      onSelect: selection =>
        onChange(
          mode === 'date'
            ? combineDateAndTime(selection, value)
            : combineDateAndTime(value, selection),
        ),
    });
}
