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
 * Adds an `id` to each create request. A retry with the same bodies reuses them, and so creates once.
 * Before a retry with other bodies, the thunk `checkExists(id)` finds out if only the response was
 * lost. Omit it where the server refuses a second record by itself.
 */
export function useCreateEndpoint(endpoint, checkExists) {
  const dispatch = useDispatch();
  const sendRequest = useEndpoint(endpoint);
  const attemptRef = useRef(null);
  return async (...bodies) => {
    const bodyText = JSON.stringify(bodies);
    const previousId = attemptRef.current?.ids[0];
    if (attemptRef.current?.bodyText !== bodyText) {
      const isAlreadySaved = previousId && checkExists && (await dispatch(checkExists(previousId)));
      attemptRef.current = { bodyText, ids: bodies.map(() => generateId()) };
      if (isAlreadySaved) {
        throw new ApiError({
          status: 409,
          code: 'already_saved',
          message: `An earlier attempt created ${previousId}`,
        });
      }
    }
    const results = [];
    for (const [index, body] of bodies.entries()) {
      results.push(await sendRequest({ ...body, id: attemptRef.current.ids[index] }));
    }
    attemptRef.current = null;
    return results;
  };
}
