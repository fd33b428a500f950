import { MAX_RADIUS_MI } from '@porchling/functions/domain/distance';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useOpenGive } from '../../hooks/useOpenGive';
import { clearBrowseFilters } from '../../stores/browseStore';
import { describeFilters, hasFilters } from '../../utils/browseSearch';
import { SaveAlertButton } from '../alerts/SaveAlertButton';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../feedback/EmptyState';
import { BrowseRadiusSlider } from './BrowseRadiusSlider';

function NoMatchState({ search }) {
  return (
    <EmptyState
      illustration="magnifyingGlass"
      title="No matches yet"
      message={`Nothing for ${describeFilters(search)} within ${search.radiusMi} mi right now.`}
    >
      <SaveAlertButton />
      <Button label="Clear filters" variant="outlined" onPress={clearBrowseFilters} />
    </EmptyState>
  );
}

function EmptyAreaState({ radiusMi }) {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  const advice = radiusMi < MAX_RADIUS_MI ? 'Widen your radius.' : 'You could be the first.';

  return (
    <EmptyState illustration="kite" title={`Nothing nearby yet.\n${advice}`}>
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
      <SaveAlertButton label="Tell me when anything is listed" variant="plain" />
    </EmptyState>
  );
}

/** What Browse shows when `search` found no items. */
export function BrowseEmptyState({ search }) {
  if (hasFilters(search)) return <NoMatchState search={search} />;
  return <EmptyAreaState radiusMi={search.radiusMi} />;
}
