import { ActivityIndicator, Linking } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { isLocationDenied, useLocateDevice } from '../../hooks/useLocations';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { MenuRow } from '../common/MenuRow';
import { ErrorBanner } from '../feedback/Banner';

export function DeviceLocationRow({ onSelect }) {
  const { colors } = useTheme();
  const { mutate: locateDevice, isPending, error } = useLocateDevice();

  return (
    <Column>
      <MenuRow
        icon="navigate"
        label="Use my location"
        description="Rounded to about half a mile"
        trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        disabled={isPending}
        onPress={() => locateDevice(undefined, { onSuccess: (place) => onSelect(place) })}
      />
      <ErrorBanner message={error && getErrorMessage(error)} />
      {isLocationDenied(error) && (
        <Button label="Open Settings" variant="tinted" onPress={() => Linking.openSettings()} />
      )}
    </Column>
  );
}
