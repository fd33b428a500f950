import { describeNotification } from '@porchling/functions/domain/notificationTypes';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { UPDATE_TYPES } from '../../constants/updateTypes';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useOpenUpdate } from '../../hooks/useUpdates';
import { formatTimeAgo } from '../../utils/dateFormatting';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';

export function UpdateRow({ update, isUnread }) {
  const styles = useStyles();
  const openUpdate = useOpenUpdate();
  const { title, body } = describeNotification(update);
  const { icon, tone } = UPDATE_TYPES[update.type];
  const timeAgo = formatTimeAgo(update.createdAt);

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
      {isUnread ? (
        <View style={styles.unreadDot} />
      ) : (
        <Icon name="chevron-forward" size="sm" color="secondaryText" />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  unreadDot: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
