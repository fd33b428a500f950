import { useState } from 'react';

import { showErrorToast } from '../utils/toasts';
import { useIsOnline } from './useAvailability';

/** Returns `refreshing` and `onRefresh` list props that ignore the background refetches of `query`. */
export function usePullToRefresh(query) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  // An offline refetch is paused until the connection returns.
  return { refreshing: isRefreshing && isOnline, onRefresh: refreshQuery };
}
