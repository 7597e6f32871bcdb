import { useRef, useState } from 'react';

import { logUnexpectedError } from '../services/errors';
import { useAdapters } from './contexts';

/** Tracks an async action's progress and error. A call while it is running is ignored. */
export function useAsyncAction(action, onError) {
  const { logger } = useAdapters();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      logUnexpectedError(logger, 'A user action', error);
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...state };
}
