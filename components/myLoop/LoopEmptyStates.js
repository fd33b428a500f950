import { useNavigation } from '@react-navigation/native';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useOpenGive } from '../../hooks/useOpenGive';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';

function BrowseButton() {
  const navigation = useNavigation();
  return <Button label="See what’s nearby" onPress={() => navigation.navigate('Browse')} />;
}

export function NoListings() {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  return (
    <EmptyState
      illustration="package"
      title="Something outgrown?"
      message="One photo is all it takes to find it a new family."
    >
      <Button
        label="List your first item"
        accessibilityHint={disabledReason}
        disabled={Boolean(disabledReason)}
        onPress={() => openGive()}
      />
    </EmptyState>
  );
}

export function NoRequests() {
  return (
    <EmptyState illustration="loveLetter" title="You haven’t asked for anything yet">
      <BrowseButton />
    </EmptyState>
  );
}

export function NoReceivedItems() {
  return (
    <EmptyState
      illustration="wrappedGift"
      title="Nothing received yet"
      message="What you pick up waits here until it’s time to pass it on."
    >
      <BrowseButton />
    </EmptyState>
  );
}
