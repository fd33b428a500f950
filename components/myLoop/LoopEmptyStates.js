import { useDisabledReason } from '../../hooks/useAvailability';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenGive } from '../../hooks/useOpenGive';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';
import { BrowseNearbyButton } from '../items/BrowseNearbyButton';
import { AlertsLink } from './AlertsLink';

/** Omits `illustration` in a short window, so that the action clears the tab bar. */
function SegmentEmptyState({ illustration, ...emptyStateProps }) {
  return <EmptyState illustration={!useIsShortWindow() && illustration} {...emptyStateProps} />;
}

export function NoListings() {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  return (
    <SegmentEmptyState
      illustration="package"
      title="Something outgrown?"
      message="One photo is all it takes to find it a new family."
    >
      <Button
        label="List your first item"
        disabledReason={disabledReason}
        onPress={() => openGive()}
      />
    </SegmentEmptyState>
  );
}

export function NoRequests() {
  return (
    <SegmentEmptyState
      illustration="loveLetter"
      title="Nothing requested yet"
      message="See something you need? Send a friendly note."
    >
      <BrowseNearbyButton />
      <AlertsLink />
    </SegmentEmptyState>
  );
}

export function NoReceivedItems() {
  return (
    <SegmentEmptyState
      illustration="wrappedGift"
      title="Nothing received yet"
      message="What you pick up lands here, ready to pass on once it’s outgrown."
    >
      <BrowseNearbyButton />
    </SegmentEmptyState>
  );
}
