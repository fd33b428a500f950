import { MAX_RADIUS_MI } from '@porchling/functions/domain/distance';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDisabledReason } from '../../hooks/useAvailability';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenGive } from '../../hooks/useOpenGive';
import { clearBrowseFilters, setBrowseFilters } from '../../stores/browseStore';
import { describeFilters, hasFilters } from '../../utils/browseSearch';
import { suggestSpelling } from '../../utils/searchSpelling';
import { SaveAlertButton } from '../alerts/SaveAlertButton';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../feedback/EmptyState';
import { BrowseRadiusSlider } from './BrowseRadiusSlider';

function NoMatchState({ search, isCompact }) {
  const suggestedQuery = search.query && suggestSpelling(search.query);
  const message = `Nothing within ${search.radiusMi} mi right now for ${describeFilters(search)}.`;
  return (
    <EmptyState
      illustration={!isCompact && 'magnifyingGlass'}
      title="No matches yet"
      message={message}
    >
      {suggestedQuery && (
        <Button
          label={`Did you mean “${suggestedQuery}”?`}
          onPress={() => setBrowseFilters({ queryText: suggestedQuery })}
        />
      )}
      <SaveAlertButton variant={suggestedQuery ? 'tinted' : 'filled'} />
      <Button label="Show all items" variant="outlined" onPress={clearBrowseFilters} />
    </EmptyState>
  );
}

function EmptyAreaState({ search, isCompact }) {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  const advice = search.radiusMi < MAX_RADIUS_MI ? 'Widen your radius.' : 'You could be the first.';

  return (
    <EmptyState illustration={!isCompact && 'kite'} title={`Nothing nearby yet.\n${advice}`}>
      <Card>
        <BrowseRadiusSlider />
      </Card>
      <Button
        label="Give the first item"
        variant="outlined"
        disabledReason={disabledReason}
        onPress={() => openGive()}
      />
    </EmptyState>
  );
}

/** What Browse shows when `search` found no items. */
export function BrowseEmptyState({ search }) {
  // In a short window, the full content would extend behind the tab bar.
  const isCompact = useIsShortWindow();
  const State = hasFilters(search) ? NoMatchState : EmptyAreaState;
  return (
    <View style={{ marginTop: isCompact ? 0 : -SPACING.md }}>
      <State search={search} isCompact={isCompact} />
    </View>
  );
}
