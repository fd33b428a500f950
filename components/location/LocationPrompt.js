import { Linking } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { isLocationDenied } from '../../hooks/useLocations';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';

/** Asks for a ZIP or neighborhood after locating the device has failed with `error`. */
export function LocationPrompt({ error, onEnterPlace, onRetry }) {
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      illustration={!isShortWindow && 'roundPushpin'}
      title="Where should we look?"
      message={getErrorMessage(error)}
    >
      <Button label="Enter a ZIP or neighborhood" onPress={onEnterPlace} />
      {isLocationDenied(error) ? (
        <Button label="Open Settings" variant="outlined" onPress={() => Linking.openSettings()} />
      ) : (
        <Button label="Try again" variant="outlined" onPress={() => onRetry()} />
      )}
    </EmptyState>
  );
}
