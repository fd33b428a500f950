import { useNavigation } from '@react-navigation/native';

import { SIZES } from '../../constants/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { InitialAvatar } from '../common/InitialAvatar';
import { MenuRow } from '../common/MenuRow';
import { ThemedText } from '../common/ThemedText';
import { StatusBanner } from '../feedback/StatusBanner';
import { NotificationSettings } from './NotificationSettings';

export function MemberSettings({ profile }) {
  const navigation = useNavigation();
  return (
    <>
      <StatusBanner />
      <Card>
        <Row>
          <InitialAvatar firstName={profile.firstName} size={SIZES.thumbnail} />
          <Column fills gap="none">
            <ThemedText variant="section">{profile.firstName}</ThemedText>
            <ThemedText>{profile.neighborhoodName}</ThemedText>
            <ThemedText variant="caption" color="secondaryText">
              Browsing within {profile.radiusMi}&nbsp;mi
            </ThemedText>
          </Column>
        </Row>
        <Button
          isCompact
          label="Edit profile"
          icon="create-outline"
          variant="tinted"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <Card>
        <MenuRow
          icon="notifications-outline"
          label="Alerts"
          description="Your saved searches"
          onPress={() => navigation.navigate('Alerts')}
        />
        <MenuRow
          icon="ban-outline"
          label="Blocked families"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        {profile.role === 'moderator' && (
          <MenuRow
            icon="flag-outline"
            label="Reports"
            description="For moderators"
            onPress={() => navigation.navigate('AdminReports')}
          />
        )}
      </Card>
      <NotificationSettings notificationSettings={profile.notificationSettings} />
    </>
  );
}
