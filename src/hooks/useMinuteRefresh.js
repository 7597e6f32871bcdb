import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { invalidateQueries } from '../store/sync/syncSlice';
import { useClock } from './useNow';
import { usePolling } from './usePolling';

const CHECK_INTERVAL_MS = 5_000;

/** Deadlines fall on whole minutes, and passing one changes figures without changing a record. */
export function useMinuteRefresh() {
  const dispatch = useDispatch();
  const getTime = useClock();
  const minuteRef = useRef(null);
  usePolling(() => {
    const minute = getTime().getMinutes();
    if (minuteRef.current !== null && minuteRef.current !== minute) {
      dispatch(invalidateQueries());
    }
    minuteRef.current = minute;
  }, CHECK_INTERVAL_MS);
}
