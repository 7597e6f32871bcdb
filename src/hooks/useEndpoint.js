import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateId } from 'uuid';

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

/** Adds the `id` to a create request. A retry with the same body reuses it, and so creates once. */
export function useCreateEndpoint(endpointName) {
  const sendRequest = useEndpoint(endpointName);
  const attemptRef = useRef(null);
  return async body => {
    const bodyText = JSON.stringify(body);
    if (attemptRef.current?.bodyText !== bodyText) {
      attemptRef.current = { bodyText, id: generateId() };
    }
    const result = await sendRequest({ ...body, id: attemptRef.current.id });
    attemptRef.current = null;
    return result;
  };
}
