import { startOfDay } from 'date-fns';

import { useClock, useNow } from '../../hooks/useNow';
import { DateTimeSection, FormField } from '../ui';

export function DeadlineField(fieldProps) {
  const now = useNow();
  const getTime = useClock();
  const rules = { validate: dueAt => dueAt > getTime() || 'This time has already passed.' };
  return (
    <FormField
      component={DateTimeSection}
      name="dueAt"
      rules={rules}
      minimumDate={startOfDay(now)}
      {...fieldProps}
    />
  );
}
