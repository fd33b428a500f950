import { useIsOnline } from '../../hooks/useAvailability';
import { clearBrowseFilters } from '../../stores/browseStore';
import { SaveAlertButton } from '../alerts/SaveAlertButton';
import { Button } from '../common/Button';
import { FilterChips } from './FilterChips';

/** The controls above the grid. Offline, filters can only be cleared, because that needs no request. */
export function FilterBar({ hasFilteredItems, onOpenFilters }) {
  const isOnline = useIsOnline();
  if (isOnline) {
    return (
      <>
        <FilterChips onOpenFilters={onOpenFilters} />
        {hasFilteredItems && <SaveAlertButton variant="tinted" isCompact />}
      </>
    );
  }
  if (!hasFilteredItems) return null;
  return <Button label="Clear filters" variant="tinted" isCompact onPress={clearBrowseFilters} />;
}
