import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useReadMarker } from '../../hooks/useReadMarkers';
import { formatClockTime, formatDay } from '../../utils/dateFormatting';
import { describeLatestActivity, isThreadUnread } from '../../utils/threads';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { PhotoThumbnail } from '../common/Photo';
import { ThemedText } from '../common/ThemedText';
import { STAGE_TAGS, StageTag } from './StageTag';

export function ThreadRow({ thread, now, onPress }) {
  const styles = useStyles();
  const { otherFamily, itemTitle, stage, updatedAt } = thread;
  const isUnread = isThreadUnread(thread, useReadMarker(thread.id).readAt);
  const activity = describeLatestActivity(thread, now);
  const timeLabel = isSameDay(updatedAt, now)
    ? formatClockTime(updatedAt)
    : formatDay(updatedAt, now);
  const labelParts = [
    otherFamily.firstName,
    isUnread && 'unread',
    itemTitle,
    STAGE_TAGS[stage].label,
    activity,
    timeLabel,
  ];

  return (
    <Card label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <PhotoThumbnail photoUrl={thread.itemPhotoUrl} />
      <Column fills gap="xxs">
        <Row gap="sm">
          <ThemedText variant="cardTitle" numberOfLines={1} style={styles.text}>
            {otherFamily.firstName}
          </ThemedText>
          <ThemedText variant="caption" color={isUnread ? 'accent' : 'secondaryText'}>
            {timeLabel}
          </ThemedText>
        </Row>
        <Row gap="sm">
          <ThemedText variant="captionStrong" color="accent" numberOfLines={1} style={styles.text}>
            {itemTitle}
          </ThemedText>
          <StageTag stage={stage} />
        </Row>
        <Row gap="sm">
          <ThemedText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.text}
          >
            {activity}
          </ThemedText>
          {isUnread && <View style={styles.unreadMark} />}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
  unreadMark: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
