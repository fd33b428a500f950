import { useIsOnline } from '../../hooks/useAvailability';
import { useUpdatePreferences } from '../../hooks/useProfile';
import { useEnablePush, usePushPermission } from '../../hooks/usePushNotifications';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Banner } from '../feedback/Banner';
import { BannerActions, OPEN_SETTINGS_ACTION } from '../feedback/BannerActions';
import { SwitchRow } from './SwitchRow';
import { TitledCard } from './TitledCard';

const SETTING_ROWS = {
  requests: {
    icon: 'hand-left-outline',
    label: 'Requests',
    description: 'New requests and answers',
  },
  messages: { icon: 'chatbubble-outline', label: 'Messages', description: 'New chat messages' },
  pickups: { icon: 'home-outline', label: 'Pickups', description: 'Spots, times and hand-overs' },
  alerts: {
    icon: 'search-outline',
    label: 'Alert matches',
    description: 'Items you’re looking for',
  },
  journeys: { icon: 'sync-outline', label: 'Journeys', description: 'When your gift is passed on' },
};

function PermissionNotice() {
  const permissionStatus = usePushPermission();
  const enablePush = useEnablePush();

  if (permissionStatus === 'undetermined') {
    return (
      <Button
        isCompact
        label="Turn on notifications"
        icon="notifications-outline"
        variant="tinted"
        onPress={() => enablePush()}
      />
    );
  }
  if (permissionStatus !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="Chats and My loop still show what’s new."
    >
      <BannerActions actions={[OPEN_SETTINGS_ACTION]} />
    </Banner>
  );
}

export function NotificationSettings({ notificationSettings }) {
  const { mutate: updatePreferences } = useUpdatePreferences();
  const isOnline = useIsOnline();

  return (
    <TitledCard title="Notifications">
      <PermissionNotice />
      {!isOnline && (
        <ThemedText variant="caption" color="secondaryText">
          Reconnect to change these.
        </ThemedText>
      )}
      {Object.entries(SETTING_ROWS).map(([settingName, rowProps]) => (
        <SwitchRow
          key={settingName}
          {...rowProps}
          isOn={notificationSettings[settingName]}
          disabled={!isOnline}
          onChange={(isOn) => updatePreferences({ [`notificationSettings.${settingName}`]: isOn })}
        />
      ))}
    </TitledCard>
  );
}
