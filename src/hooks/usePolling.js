import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` every `intervalMs`, and when the app's state changes, since timers stop in the background. */
export function usePolling(callback, intervalMs) {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const timer = setInterval(() => runCallback(), intervalMs);
    const subscription = AppState.addEventListener('change', () => runCallback());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
}
