import { isToday } from 'date-fns/isToday';

import { useIsOnline } from '../../hooks/useAvailability';
import { isSameSearch } from '../../utils/browseSearch';
import { formatClockTime, formatDayAndTime } from '../../utils/dateFormatting';
import { isNetworkError } from '../../utils/errors';
import { Banner } from '../feedback/Banner';
import { BannerActions } from '../feedback/BannerActions';
import { StatusBanner } from '../feedback/StatusBanner';

function describeResultTime({ fetchedAt }) {
  const formatTime = isToday(fetchedAt) ? formatClockTime : formatDayAndTime;
  return `Showing items from ${formatTime(fetchedAt)}.`;
}

function buildOfflineMessage(result, search) {
  const message = `You’re offline. ${describeResultTime(result)}`;
  if (isSameSearch(result.search, search)) return message;
  return `${message} Your new search will run when you reconnect.`;
}

/** Says why `result` may be out of date for `search`, and when it was fetched. */
export function BrowseBanner({ query, search, result }) {
  const isOnline = useIsOnline();
  if (!result) return <StatusBanner />;
  // The list's footer reports a failure to extend the result that is shown.
  const isPagingError = query.isFetchNextPageError && isSameSearch(result.search, search);
  if (!isOnline || !query.error || isPagingError) {
    return <StatusBanner offlineMessage={buildOfflineMessage(result, search)} />;
  }

  const cause = isNetworkError(query.error) ? 'We can’t reach Porchling.' : 'That didn’t load.';
  return (
    <Banner
      role="alert"
      icon="cloud-offline-outline"
      message={`${cause} ${describeResultTime(result)}`}
    >
      <BannerActions
        actions={[{ label: 'Try again', isBusy: query.isFetching, onPress: () => query.refetch() }]}
      />
    </Banner>
  );
}
