import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { isLocationDenied } from '../../hooks/useLocations';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { OPEN_SETTINGS_ACTION } from '../feedback/BannerActions';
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
        <Button variant="outlined" {...OPEN_SETTINGS_ACTION} />
      ) : (
        <Button label="Try again" variant="outlined" onPress={() => onRetry()} />
      )}
    </EmptyState>
  );
}
