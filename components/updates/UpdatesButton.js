import { useNavigation } from '@react-navigation/native';

import { useUnreadUpdateCount } from '../../hooks/useUpdates';
import { IconButton } from '../common/IconButton';

export function UpdatesButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadUpdateCount();
  return (
    <IconButton
      variant="header"
      icon="notifications-outline"
      label={unreadCount > 0 ? `Updates, ${unreadCount} unread` : 'Updates'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Updates')}
    />
  );
}
