import { describeNotification } from '@porchling/functions/domain/notificationTypes';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { UPDATE_TYPES } from '../../constants/updateTypes';
import { useOpenUpdate } from '../../hooks/useUpdates';
import { formatElapsedTime } from '../../utils/dateFormatting';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';
import { UnreadDot } from '../common/UnreadDot';

export function UpdateRow({ update, isUnread }) {
  const openUpdate = useOpenUpdate();
  const { title, body } = describeNotification(update);
  const { icon, tone } = UPDATE_TYPES[update.type];
  const timeAgo = formatElapsedTime(update.createdAt);

  return (
    <Card
      label={`${title}: ${body} ${timeAgo}${isUnread ? ', unread' : ''}`}
      onPress={() => openUpdate(update)}
      style={styles.card}
    >
      <IconCircle icon={icon} tone={tone} size={SIZES.touchTarget} />
      <Column fills gap="xxs">
        <ThemedText variant={isUnread ? 'cardTitle' : 'label'}>{title}</ThemedText>
        <ThemedText variant="caption" color={isUnread ? 'text' : 'secondaryText'}>
          {body}
        </ThemedText>
        <ThemedText variant="tag" color={isUnread ? 'accent' : 'secondaryText'}>
          {timeAgo}
        </ThemedText>
      </Column>
      {isUnread ? <UnreadDot /> : <Icon name="chevron-forward" size="sm" color="secondaryText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});
