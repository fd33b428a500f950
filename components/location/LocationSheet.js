import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';

import { useDebouncedInput } from '../../hooks/useDebouncedInput';
import { MenuRow } from '../common/MenuRow';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';
import { DeviceLocationRow } from './DeviceLocationRow';
import { LocationResults } from './LocationResults';

/** Fills the space above the keyboard, so that the field does not move as results change. */
const MIN_RESULTS_HEIGHT = 280;

/** `children` are shown while the field is empty. */
function LocationSearch({ onSelect, children }) {
  const [queryText, setQueryText] = useState('');
  const input = useDebouncedInput(queryText, setQueryText);
  const query = queryText.trim();

  return (
    <>
      <TextField
        label="ZIP or neighborhood"
        placeholder="97202 or Park Slope"
        value={input.value}
        maxLength={TEXT_LIMITS.searchQuery.max}
        autoCapitalize="words"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={input.setValue}
        onSubmitEditing={input.flush}
      />
      {query ? (
        <View style={{ minHeight: MIN_RESULTS_HEIGHT }}>
          <LocationResults query={query} onSelect={onSelect} />
        </View>
      ) : (
        children
      )}
    </>
  );
}

/**
 * Calls `onSelect({ name, lat, lng }, source)` and then `onClose`. `source` is "search", "device"
 * or, if `profilePlace` is offered, "profile". `name` is empty for a device far from any known place.
 */
export function LocationSheet({ profilePlace, onSelect, onClose }) {
  function selectPlace(place, source) {
    onSelect(place, source);
    onClose();
  }

  return (
    <Sheet title="Choose your area" subtitle="We never need your address." onClose={onClose}>
      <LocationSearch onSelect={(place) => selectPlace(place, 'search')}>
        <DeviceLocationRow onSelect={(place) => selectPlace(place, 'device')} />
        {profilePlace && (
          <MenuRow
            icon="home"
            label="Use my neighborhood"
            description={profilePlace.name}
            onPress={() => selectPlace(profilePlace, 'profile')}
          />
        )}
      </LocationSearch>
    </Sheet>
  );
}
