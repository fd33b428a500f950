import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useIsOnline, useIsSuspended } from '../../hooks/useAvailability';
import { Banner } from './Banner';

/** Says that the device is offline or the account is suspended. Otherwise renders nothing. */
export function StatusBanner({
  offlineMessage = 'You’re offline. We’ll catch up when you reconnect.',
  style,
}) {
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();

  if (!isOnline)
    return (
      <Banner role="alert" icon="cloud-offline-outline" message={offlineMessage} style={style} />
    );
  if (!isSuspended) return null;
  return (
    <Banner
      role="alert"
      icon="pause-circle-outline"
      tone="danger"
      message={ERROR_MESSAGES['account-suspended']}
      style={style}
    />
  );
}
