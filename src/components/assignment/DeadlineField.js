import { startOfDay } from 'date-fns';

import { useClock, useNow } from '../../hooks/useNow';
import { DateTimeSection, FormField } from '../ui';

/** With `zoneNote`, the value is a wall-clock time in another zone, which only the server can compare. */
export function DeadlineField({ zoneNote, ...fieldProps }) {
  const now = useNow();
  const getTime = useClock();
  const rules = {
    validate: dueAt => Boolean(zoneNote) || dueAt > getTime() || 'This time has already passed.',
  };
  return (
    <FormField
      component={DateTimeSection}
      name="dueAt"
      rules={rules}
      detail={zoneNote}
      minimumDate={startOfDay(now)}
      {...fieldProps}
    />
  );
}
