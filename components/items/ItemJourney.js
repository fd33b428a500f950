import { useIsOnline } from '../../hooks/useAvailability';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { Banner, ErrorBanner } from '../feedback/Banner';
import { JourneySkeleton, JourneyTimeline } from '../journeys/JourneyTimeline';

/** The journey on Item detail, which arrives with `query` after the cached card is shown. */
export function ItemJourney({ query, journey, nextStepLabel }) {
  const isOnline = useIsOnline();
  if (journey) return <JourneyTimeline journey={journey} nextStepLabel={nextStepLabel} />;
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Its journey will load when you’re back online."
      />
    );
  }
  if (!query.error) return <JourneySkeleton />;
  return (
    <>
      <ErrorBanner message={getErrorMessage(query.error)} />
      <Button isCompact label="Try again" variant="tinted" onPress={() => query.refetch()} />
    </>
  );
}
