import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DELAY_MS = 300;

export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DELAY_MS), []);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
