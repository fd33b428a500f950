import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { openReportSheet } from '../../stores/reportStore';
import { formatDay } from '../../utils/dateFormatting';
import { playSelectionHaptic } from '../../utils/haptics';
import { joinDetails } from '../../utils/labels';
import { describeChoice } from '../../utils/threads';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Celebration } from '../feedback/Celebration';
import { ReceivedBubble, SentBubble } from './ChatBubble';
import { PickupDetails } from './PickupDetails';

/** The line above the first `entry` of each day. */
export function DayLabel({ entry, thread }) {
  return (
    <ThemedText variant="caption" color="secondaryText" align="center" style={styles.dayLabel}>
      {joinDetails(entry.type === 'start' && describeChoice(thread), formatDay(entry.createdAt))}
    </ThemedText>
  );
}

function ChatStart({ thread, isNew }) {
  if (thread.stage !== 'reserved' || thread.lastMessage || thread.hasPickupDetails) return null;
  const hint = thread.isGiver
    ? 'Say hello, then share your pickup spot and a time.'
    : 'Say hello, and suggest a time that suits you.';

  if (isNew) {
    const title = thread.isGiver ? `It’s going to ${thread.otherFamily.firstName}!` : 'It’s yours!';
    return (
      <View style={styles.celebration}>
        <Celebration illustration="wrappedGift" title={title} message={hint} />
      </View>
    );
  }
  return (
    <ThemedText color="secondaryText" align="center">
      {hint}
    </ThemedText>
  );
}

function ChatMessage({ message, thread }) {
  const { id: userId, firstName } = thread.otherFamily;
  if (message.user._id === thread.userId) return <SentBubble message={message} />;

  function reportMessage() {
    playSelectionHaptic();
    openReportSheet({
      targetType: 'message',
      targetId: message._id,
      threadId: thread.id,
      messageText: message.text,
      userId,
      firstName,
    });
  }

  return <ReceivedBubble message={message} senderName={firstName} onReport={reportMessage} />;
}

/** One row from `buildChatEntries`. */
export function ChatEntry({ entry, thread, isNew, onOpenSheet }) {
  if (entry.type === 'start') return <ChatStart thread={thread} isNew={isNew} />;
  if (entry.type === 'pickup') {
    return (
      <Card style={styles.entry}>
        <PickupDetails thread={thread} onOpenSheet={onOpenSheet} />
      </Card>
    );
  }
  return (
    <View style={styles.entry}>
      <ChatMessage message={entry} thread={thread} />
    </View>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingVertical: SPACING.sm },
  celebration: { paddingBottom: SPACING.md },
  entry: { marginVertical: SPACING.xs },
});
