import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isLocationDenied, useLocateDevice } from '../../hooks/useLocations';
import { getErrorMessage } from '../../utils/errors';
import { Column } from '../common/Flex';
import { MenuRow } from '../common/MenuRow';
import { Banner, ErrorBanner } from '../feedback/Banner';
import { BannerActions, OPEN_SETTINGS_ACTION } from '../feedback/BannerActions';

export function DeviceLocationRow({ onSelect }) {
  const { colors } = useTheme();
  const { mutate: locateDevice, isPending, error } = useLocateDevice();
  useAnnouncement(isLocationDenied(error) && getErrorMessage(error));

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
      {isLocationDenied(error) ? (
        <Banner role="alert" icon="location-outline" message={getErrorMessage(error)}>
          <BannerActions actions={[OPEN_SETTINGS_ACTION]} />
        </Banner>
      ) : (
        <ErrorBanner message={error && getErrorMessage(error)} />
      )}
    </Column>
  );
}
