import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { getCorrectedTime, selectCheckpoint } from '../store/sync/syncSlice';

/** The corrected time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000) {
  const clockOffsetMs = useSelector(state => selectCheckpoint(state).clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTime + clockOffsetMs), [deviceTime, clockOffsetMs]);
}

/** Returns a function that reads the corrected time, for event handlers. */
export function useClock() {
  const store = useStore();
  return () => getCorrectedTime(store.getState());
}
