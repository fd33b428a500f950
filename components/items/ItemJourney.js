import { useIsOnline } from '../../hooks/useAvailability';
import { RetryBanner } from '../feedback/RetryBanner';
import { JourneySkeleton, JourneyTimeline } from '../journeys/JourneyTimeline';

/** The journey on Item detail, which arrives with `query` after the cached card is shown. */
export function ItemJourney({ query, journey, nextStepLabel }) {
  const isOnline = useIsOnline();
  if (journey) return <JourneyTimeline journey={journey} nextStepLabel={nextStepLabel} />;
  // The screen's `StatusBanner` explains the missing journey.
  if (!isOnline) return null;
  return query.error ? <RetryBanner subject="Its journey" query={query} /> : <JourneySkeleton />;
}
