import { getErrorMessage } from '../../utils/errors';
import { ErrorBanner } from './Banner';
import { BannerActions } from './BannerActions';

/** The failure of a `query` that loads one part of a screen. */
export function RetryBanner({ query }) {
  return (
    <ErrorBanner message={getErrorMessage(query.error)}>
      <BannerActions actions={[{ label: 'Try again', onPress: () => query.refetch() }]} />
    </ErrorBanner>
  );
}
