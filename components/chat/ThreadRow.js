import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useReadMarker } from '../../hooks/useReadMarkers';
import { joinLabelParts } from '../../utils/accessibility';
import { formatClockTime, formatDay } from '../../utils/dateFormatting';
import {
  describeLatestActivity,
  isPickupOverdue,
  isThreadUnread,
  OVERDUE_PICKUP_PROMPT,
} from '../../utils/threads';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { PhotoThumbnail } from '../common/Photo';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { UnreadDot } from '../common/UnreadDot';
import { STAGE_TAGS, StageTag } from './StageTag';

/** Below this width times the font scale, the time or tag beside a text moves to its own line. */
const MIN_TEXT_WIDTH = 70;

export function ThreadRow({ thread, now, onPress }) {
  const { otherFamily, itemTitle, stage, updatedAt } = thread;
  const { fontScale } = useWindowDimensions();
  const wrappingTextStyle = {
    flexGrow: 1,
    width: useIsLargeText() ? '100%' : MIN_TEXT_WIDTH * fontScale,
  };
  const isUnread = isThreadUnread(thread, useReadMarker(thread.id).readAt);
  const activity = describeLatestActivity(thread, now);
  const hasOverduePrompt = thread.isGiver && isPickupOverdue(thread, now);
  const timeLabel = isSameDay(updatedAt, now)
    ? formatClockTime(updatedAt)
    : formatDay(updatedAt, now);
  const label = joinLabelParts(
    otherFamily.firstName,
    isUnread && 'unread',
    itemTitle,
    STAGE_TAGS[stage].label,
    activity,
    timeLabel,
    hasOverduePrompt && OVERDUE_PICKUP_PROMPT,
  );

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <PhotoThumbnail photoUrl={thread.itemPhotoUrl} />
      <Column fills gap="xxs">
        <Row wraps gap="xs">
          <ThemedText variant="cardTitle" numberOfLines={1} style={wrappingTextStyle}>
            {otherFamily.firstName}
          </ThemedText>
          <ThemedText variant="caption" color={isUnread ? 'accent' : 'secondaryText'}>
            {timeLabel}
          </ThemedText>
        </Row>
        <Row wraps gap="xs">
          <ThemedText
            variant="captionStrong"
            color="accent"
            numberOfLines={1}
            style={wrappingTextStyle}
          >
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
          {isUnread && <UnreadDot />}
        </Row>
        {hasOverduePrompt && (
          <Tag label={OVERDUE_PICKUP_PROMPT} icon="time" style={styles.prompt} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
  prompt: { marginTop: SPACING.xs },
});
