import { startOfDay } from 'date-fns';

import { useClock, useNow } from '../../hooks/useNow';
import { DateTimeSection, FormField } from '../ui';

/** With `otherTimeZone`, the value is a wall-clock time there, which only the server can compare. */
export function DeadlineField({ otherTimeZone, ...fieldProps }) {
  const now = useNow();
  const getTime = useClock();
  const rules = {
    validate: dueAt =>
      Boolean(otherTimeZone) || dueAt > getTime() || 'This time has already passed.',
  };
  return (
    <FormField
      component={DateTimeSection}
      name="dueAt"
      rules={rules}
      detail={otherTimeZone && `${otherTimeZone.split('/').at(-1).replaceAll('_', ' ')} time`}
      minimumDate={startOfDay(now)}
      {...fieldProps}
    />
  );
}
