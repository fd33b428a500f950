import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../hooks/useProfile';
import { usePushPermission } from '../../hooks/usePushNotifications';
import { Banner } from '../feedback/Banner';
import { BannerActions, OPEN_SETTINGS_ACTION } from '../feedback/BannerActions';

/** Says that matches send no push, because of the system permission or the member's setting. */
export function PushDisabledBanner() {
  const navigation = useNavigation();
  const isPermissionDenied = usePushPermission() === 'denied';
  const isSettingOff = useProfile().data?.notificationSettings.alerts === false;
  if (!isPermissionDenied && !isSettingOff) return null;

  const action = isPermissionDenied
    ? OPEN_SETTINGS_ACTION
    : { label: 'Open Profile', onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) };
  return (
    <Banner
      icon="notifications-off-outline"
      message="Notifications are off, so matches will appear only in My loop’s updates."
    >
      <BannerActions actions={[action]} />
    </Banner>
  );
}
