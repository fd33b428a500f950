import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { joinRowGroups, sortListingsByPriority } from '../utils/myLoopRows';
import { usePagedCallableQuery } from './useCallable';

const QUERY_OPTIONS = { meta: { isPersisted: true } };

function buildRows(activeQuery, pastQuery) {
  // Each page is sorted by itself, so that loading one moves no visible row.
  const activeItems = activeQuery.data.pages.flatMap((page) => sortListingsByPriority(page.items));
  if (activeQuery.hasNextPage) return activeItems;

  // A listing that changes group is in both until each query has refetched.
  const activeIds = new Set(activeItems.map((item) => item.id));
  const pastItems = pastQuery.data.pages
    .flatMap((page) => page.items)
    .filter((item) => !activeIds.has(item.id));
  return joinRowGroups(activeItems, pastItems);
}

/**
 * Returns `{ query, rows, count }` for one list of the active listings, then the past ones.
 * `count` is the number of active listings.
 */
export function useOwnListings() {
  const queryClient = useQueryClient();
  const activeQuery = usePagedCallableQuery('listOwnItems', { group: 'active' }, QUERY_OPTIONS);
  const pastQuery = usePagedCallableQuery('listOwnItems', { group: 'past' }, QUERY_OPTIONS);

  // A cancelled request changes a listing's count but sends no update.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: ['listOwnItems'], type: 'active', stale: true };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  async function refetchGroups() {
    const [activeResult, pastResult] = await Promise.all([
      activeQuery.refetch(),
      pastQuery.refetch(),
    ]);
    return { error: activeResult.error ?? pastResult.error };
  }

  const lastShownQuery = activeQuery.hasNextPage ? activeQuery : pastQuery;
  return {
    query: {
      ...lastShownQuery,
      error: activeQuery.error ?? pastQuery.error,
      refetch: refetchGroups,
    },
    rows: activeQuery.data && pastQuery.data && buildRows(activeQuery, pastQuery),
    count: activeQuery.data?.pages[0].totalCount,
  };
}
