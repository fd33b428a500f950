import { getErrorMessage } from '../../utils/errors';
import { ErrorBanner } from './Banner';
import { BannerActions } from './BannerActions';

/** The failure of a `query` that loads `subject`, which is one part of a screen. */
export function RetryBanner({ query, subject }) {
  return (
    <ErrorBanner message={`${subject} didn’t load. ${getErrorMessage(query.error)}`}>
      <BannerActions actions={[{ label: 'Try again', onPress: () => query.refetch() }]} />
    </ErrorBanner>
  );
}
