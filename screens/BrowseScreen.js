import { useCallback, useState } from 'react';

import { BrowseBanner } from '../components/browse/BrowseBanner';
import { BrowseEmptyState } from '../components/browse/BrowseEmptyState';
import { BrowseHeader } from '../components/browse/BrowseHeader';
import { FilterBar } from '../components/browse/FilterBar';
import { FilterSheet } from '../components/browse/FilterSheet';
import { ItemGrid } from '../components/browse/ItemGrid';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { LocationPrompt } from '../components/location/LocationPrompt';
import { LocationSheet } from '../components/location/LocationSheet';
import { useBrowseItems } from '../hooks/useBrowseItems';
import { useBrowseSearch } from '../hooks/useBrowseSearch';
import { useDevicePlaceSync } from '../hooks/useLocations';
import { useProfile } from '../hooks/useProfile';
import { setBrowseOrigin } from '../stores/browseStore';
import { getProfilePlace } from '../utils/browseOrigin';

export function BrowseScreen() {
  const { data: profile } = useProfile();
  const { error: locationError, refetch: retryLocation } = useDevicePlaceSync();
  const search = useBrowseSearch();
  const { query, result, isSavedResult } = useBrowseItems(search);
  const [openSheetName, setOpenSheetName] = useState(null);

  const openLocation = () => setOpenSheetName('location');
  const openFilters = () => setOpenSheetName('filters');
  const closeSheet = useCallback(() => setOpenSheetName(null), []);

  const gridHeader = (
    <>
      <BrowseBanner query={query} search={search} result={result} />
      {(result !== null || !query.isError) && (
        <FilterBar result={result} onOpenFilters={openFilters} />
      )}
    </>
  );

  return (
    <ScreenFrame>
      <BrowseHeader
        isBusy={isSavedResult && query.isFetching}
        onOpenLocation={openLocation}
        onOpenFilters={openFilters}
      />
      {!search && locationError ? (
        <ScrollBody>
          <StatusBanner />
          <LocationPrompt
            error={locationError}
            onEnterPlace={openLocation}
            onRetry={retryLocation}
          />
        </ScrollBody>
      ) : (
        <ItemGrid
          query={query}
          search={search}
          items={result?.items}
          header={gridHeader}
          emptyState={result && <BrowseEmptyState search={result.search} />}
        />
      )}
      {openSheetName === 'filters' && <FilterSheet onClose={closeSheet} />}
      {openSheetName === 'location' && (
        <LocationSheet
          profilePlace={getProfilePlace(profile)}
          onSelect={setBrowseOrigin}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
