import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { getCorrectedTime, selectCheckpoint } from '../store/sync/syncSlice';
import { usePolling } from './usePolling';

/** The corrected time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000) {
  const clockOffsetMs = useSelector(state => selectCheckpoint(state).clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  usePolling(() => setDeviceTime(Date.now()), intervalMs);
  return useMemo(() => new Date(deviceTime + clockOffsetMs), [deviceTime, clockOffsetMs]);
}

/** Returns a function that reads the corrected time, for event handlers. */
export function useClock() {
  const store = useStore();
  return () => getCorrectedTime(store.getState());
}
