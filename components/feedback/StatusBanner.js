import { useNavigation } from '@react-navigation/native';

import { ERROR_MESSAGES, SUSPENDED_MESSAGE } from '../../constants/errorMessages';
import { useIsOnline, useIsSuspended } from '../../hooks/useAvailability';
import { Banner } from './Banner';
import { BannerActions } from './BannerActions';

function SuspensionBanner({ isCompact }) {
  const navigation = useNavigation();
  const openSupport = () => navigation.navigate('Policy', { policyId: 'support' });
  return (
    <Banner
      role="alert"
      icon="pause-circle-outline"
      tone="danger"
      message={isCompact ? SUSPENDED_MESSAGE : ERROR_MESSAGES['account-suspended']}
    >
      {!isCompact && (
        <BannerActions actions={[{ label: 'Contact support', onPress: openSupport }]} />
      )}
    </Banner>
  );
}

/**
 * Says that the device is offline or the account is suspended. Otherwise renders nothing.
 * `isCompact` is for a banner that does not scroll.
 */
export function StatusBanner({
  offlineMessage = 'You’re offline. We’ll catch up when you reconnect.',
  isCompact = false,
}) {
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  if (!isOnline)
    return <Banner role="alert" icon="cloud-offline-outline" message={offlineMessage} />;
  return isSuspended ? <SuspensionBanner isCompact={isCompact} /> : null;
}
