import { useState } from 'react';

import { SelectField } from '../forms/SelectField';
import { LocationSheet } from '../location/LocationSheet';

/**
 * Opens the location sheet and calls `onSelect({ name, lat, lng })`. `initialAreaName` is null
 * without a point, and empty for a point that is far from any known place.
 */
export function AreaField({ initialAreaName, isMissing, onSelect }) {
  const [areaName, setAreaName] = useState(initialAreaName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLocation(location) {
    setAreaName(location.name);
    onSelect(location);
  }

  return (
    <>
      <SelectField
        label="Where you live"
        icon="location-outline"
        value={areaName !== null && `Near ${areaName || 'your current location'}`}
        placeholder="ZIP or neighborhood"
        errorMessage={isMissing && 'Choose where you live.'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LocationSheet onSelect={selectLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
