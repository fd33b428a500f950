import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useAvailability';
import { useIsInTab } from '../../hooks/useBottomInset';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonBlock';

/** Omits the illustration if it would push the action behind the tab bar. */
function FailureState(emptyStateProps) {
  const isShortWindow = useIsShortWindow();
  const hasIllustration = !(useIsInTab() && isShortWindow);
  return <EmptyState illustration={hasIllustration && 'cloudWithRain'} {...emptyStateProps} />;
}

export function ErrorState({ error, onRetry }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <FailureState title="That didn’t load" message={message}>
      <Button label="Try again" onPress={() => onRetry()} />
    </FailureState>
  );
}

/** What a screen shows while `query` has no data: the offline state, the error or `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <FailureState title="No connection" message="This will load as soon as you’re back online." />
    );
  }
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
