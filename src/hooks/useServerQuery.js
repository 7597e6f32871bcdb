import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';

import { isRejection } from '../services/errors';
import { serverApi } from '../store/api/serverApi';
import { selectInvalidationCount } from '../store/sync/syncSlice';

/** @import { Endpoint } from '../services/httpClient' */

const { useListInfiniteQuery, useReadQuery } = serverApi;

/** Refetches a query after any change on the server, but only while its screen is in view. */
function useRefetchWhenStale({ refetch, isFetching, isUninitialized }) {
  const isFocused = useIsFocused();
  const invalidationCount = useSelector(state =>
    isFocused ? selectInvalidationCount(state) : null,
  );
  const fetchedCountRef = useRef(invalidationCount);

  useEffect(() => {
    if (
      isFocused &&
      !isFetching &&
      !isUninitialized &&
      fetchedCountRef.current !== invalidationCount
    ) {
      fetchedCountRef.current = invalidationCount;
      refetch();
    }
  }, [invalidationCount, isFetching, isFocused, isUninitialized, refetch]);
}

/** The last result stays while a refetch runs or fails, but not once the server refuses it. */
function getLastResult({ currentData, error }) {
  return error && isRejection(error) ? undefined : currentData;
}

/** @type {<Args, Result>(endpoint: Endpoint<Args, Result>, args: Args, options?: {skip: boolean}) => {data?: Result, error?: object, refetch: Function}} */
export function useServerQuery(endpoint, args, options) {
  const query = useReadQuery({ endpoint, args }, options);
  useRefetchWhenStale(query);
  return { ...query, data: getLastResult(query) };
}

/** Like useServerQuery for a paged route: `data` is the first page, and `items` spans all pages. */
export function useServerList(endpoint, args, options) {
  const query = useListInfiniteQuery({ endpoint, args }, options);
  useRefetchWhenStale(query);
  const pages = getLastResult(query)?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return { ...query, data: pages?.[0], items, loadNextPage };
}
