import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateId } from 'uuid';

import { ApiError } from '../services/errors';
import { callEndpoint } from '../store/api/serverApi';
import { useRuntime } from './contexts';

/** @import { Endpoint } from '../services/httpClient' */

/**
 * Returns a function that calls the endpoint, and then pulls what it changed.
 *
 * @type {<Args, Result>(endpoint: Endpoint<Args, Result>) => (args: Args) => Promise<Result>}
 */
export function useEndpoint(endpoint) {
  const dispatch = useDispatch();
  const { requestSync } = useRuntime();
  return async args => {
    try {
      return await dispatch(callEndpoint(endpoint, args));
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
export function useCreateEndpoint(endpoint, checkExists) {
  const dispatch = useDispatch();
  const sendRequest = useEndpoint(endpoint);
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
