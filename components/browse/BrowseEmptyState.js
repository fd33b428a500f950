import { MAX_RADIUS_MI } from '@porchling/functions/domain/distance';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenGive } from '../../hooks/useOpenGive';
import { clearBrowseFilters } from '../../stores/browseStore';
import { describeFilters, hasFilters } from '../../utils/browseSearch';
import { SaveAlertButton } from '../alerts/SaveAlertButton';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../feedback/EmptyState';
import { BrowseRadiusSlider } from './BrowseRadiusSlider';

function NoMatchState({ search, showsIllustration }) {
  return (
    <EmptyState
      illustration={showsIllustration && 'magnifyingGlass'}
      title="No matches yet"
      message={`Nothing for ${describeFilters(search)} within ${search.radiusMi} mi right now.`}
    >
      <SaveAlertButton />
      <Button label="Clear filters" variant="outlined" onPress={clearBrowseFilters} />
    </EmptyState>
  );
}

function EmptyAreaState({ search, showsIllustration }) {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  const advice = search.radiusMi < MAX_RADIUS_MI ? 'Widen your radius.' : 'You could be the first.';

  return (
    <EmptyState illustration={showsIllustration && 'kite'} title={`Nothing nearby yet.\n${advice}`}>
      <Card>
        <BrowseRadiusSlider />
      </Card>
      <Button
        label="Give the first item"
        variant="outlined"
        accessibilityHint={disabledReason}
        disabled={Boolean(disabledReason)}
        onPress={() => openGive()}
      />
    </EmptyState>
  );
}

/** What Browse shows when `search` found no items. */
export function BrowseEmptyState({ search }) {
  // In a short window, an illustration would push the actions behind the tab bar.
  const showsIllustration = !useIsShortWindow();
  const State = hasFilters(search) ? NoMatchState : EmptyAreaState;
  return <State search={search} showsIllustration={showsIllustration} />;
}
