import { addDays, startOfHour } from 'date-fns';

import { useNow } from '../../hooks/useNow';
import { DateTimeSection, SwitchRow } from '../ui';

export function OptionalDeadlineField({ value: dueAt, onChange }) {
  const now = useNow();
  const changeDeadline = date => onChange(date.toISOString());
  return (
    <>
      <SwitchRow
        label="Set a deadline"
        value={Boolean(dueAt)}
        onChange={isOn => (isOn ? changeDeadline(startOfHour(addDays(now, 1))) : onChange(null))}
      />
      {dueAt && (
        <DateTimeSection value={new Date(dueAt)} minimumDate={now} onChange={changeDeadline} />
      )}
    </>
  );
}
