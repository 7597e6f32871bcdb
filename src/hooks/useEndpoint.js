import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateId } from 'uuid';

import { ApiError } from '../services/errors';
import { callEndpoint } from '../store/serverApi';
import { useRuntime } from './contexts';

/** Returns a function that calls a serverApi mutation, and then pulls what it changed. */
export function useEndpoint(endpointName) {
  const dispatch = useDispatch();
  const { requestSync } = useRuntime();
  return async argument => {
    try {
      return await dispatch(callEndpoint(endpointName, argument));
    } finally {
      requestSync();
    }
  };
}

/**
 * Adds the `id` to a create request. A retry with the same body reuses it, and so creates once.
 * Before a retry with another body, the thunk `checkExists(id)` finds out if only the response was
 * lost. Omit it where the server refuses a second record by itself.
 */
export function useCreateEndpoint(endpointName, checkExists) {
  const dispatch = useDispatch();
  const sendRequest = useEndpoint(endpointName);
  const attemptRef = useRef(null);
  return async body => {
    const bodyText = JSON.stringify(body);
    const previousId = attemptRef.current?.id;
    if (attemptRef.current?.bodyText !== bodyText) {
      const isAlreadySaved = previousId && checkExists && (await dispatch(checkExists(previousId)));
      attemptRef.current = { bodyText, id: generateId() };
      if (isAlreadySaved) {
        throw new ApiError({
          status: 409,
          code: 'already_saved',
          message: `An earlier attempt created ${previousId}`,
        });
      }
    }
    const result = await sendRequest({ ...body, id: attemptRef.current.id });
    attemptRef.current = null;
    return result;
  };
}
