// Caches the routes that need a connection. Queries use no tags, because invalidating a tag would
// delete the results that screens show while offline; useServerQuery refetches them instead.
import { createApi } from '@reduxjs/toolkit/query/react';

import { logUnexpectedError, serialiseError } from '../../services/errors';
import { invalidateQueries } from '../sync/syncSlice';

const CACHE_LIFETIME_SECONDS = 12 * 60 * 60;

async function sendQuery({ endpoint, args }, { extra: { client, adapters } }) {
  try {
    return { data: await client.sendRequest(endpoint, args) };
  } catch (error) {
    logUnexpectedError(adapters.logger, `GET ${endpoint.path}`, error);
    return { error: serialiseError(error) };
  }
}

export const serverApi = createApi({
  baseQuery: sendQuery,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: builder => ({
    read: builder.query({ query: call => call }),
    list: builder.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: { endpoint, args }, pageParam }) => ({
        endpoint,
        args: { ...args, cursor: pageParam },
      }),
    }),
  }),
});

/** A thunk that calls an endpoint without the cache. Even a failed write may have taken effect. */
export function callEndpoint(endpoint, args) {
  return async (dispatch, getState, { client }) => {
    try {
      return await client.sendRequest(endpoint, args);
    } finally {
      if (endpoint.method !== 'GET') {
        dispatch(invalidateQueries());
      }
    }
  };
}
