import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { DEFAULT_STALE_TIME_MS } from '../contexts/QueryProvider';
import { saveBrowseResult, useSavedResult } from '../stores/savedResultStore';
import { usePagedCallableQuery } from './useCallable';

/** Continues past a page that the server's read budget cut short, which no scrolling would do. */
function useShortPageContinuation(query, items) {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const lastPage = data?.pages.at(-1);
  const needsItems = hasNextPage && (items.length < PAGE_SIZE || lastPage.items.length === 0);
  const shouldFetch = needsItems && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, lastPage, fetchNextPage]);
}

/** A return from an item does not refresh, because new cards would move the grid. */
function useRefreshOnTabPress({ dataUpdatedAt, refetch }) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        const isStale = dataUpdatedAt > 0 && Date.now() - dataUpdatedAt >= DEFAULT_STALE_TIME_MS;
        if (isStale) refetch({ cancelRefetch: false });
      }),
    [dataUpdatedAt, navigation, refetch],
  );
}

/**
 * Returns the paged `query` of `search`, and the `result` to show: `{ search, items, fetchedAt }`
 * or null. Until `search` has loaded, `result` is a saved one and `isSavedResult` is true.
 */
export function useBrowseItems(search) {
  const query = usePagedCallableQuery('browseItems', search, { enabled: search !== null });
  const { data, dataUpdatedAt: fetchedAt, hasNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const isLoaded = Boolean(items) && (items.length > 0 || !hasNextPage);
  const savedResult = useSavedResult(search);
  useShortPageContinuation(query, items);
  useRefreshOnTabPress(query);

  useEffect(() => {
    if (isLoaded) saveBrowseResult({ search, items: items.slice(0, PAGE_SIZE), fetchedAt });
  }, [isLoaded, search, items, fetchedAt]);

  return {
    query,
    result: isLoaded ? { search, items, fetchedAt } : savedResult,
    isSavedResult: !isLoaded && savedResult !== null,
  };
}
