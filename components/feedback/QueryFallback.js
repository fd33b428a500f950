import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useAvailability';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonBlock';

export function ErrorState({ error, onRetry, illustration }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState illustration={illustration} title="That didn’t load" message={message}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** What a screen shows while `query` has no data: the offline state, the error or `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonRows />, hasIllustration = true }) {
  const isOnline = useIsOnline();
  const illustration = hasIllustration && 'cloudWithRain';
  if (!isOnline) {
    return (
      <EmptyState
        illustration={illustration}
        title="No connection"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} illustration={illustration} />;
}
