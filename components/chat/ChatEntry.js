import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDay } from '../../utils/dateFormatting';
import { playSelectionHaptic } from '../../utils/haptics';
import { joinDetails } from '../../utils/labels';
import { describeChoice } from '../../utils/threads';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Celebration } from '../feedback/Celebration';
import { ReceivedBubble, SentBubble } from './ChatBubble';
import { MessageActionSheet } from './MessageActionSheet';
import { PickupDetails } from './PickupDetails';

/** The line above the first `entry` of each day. */
export function DayLabel({ entry, thread }) {
  return (
    <ThemedText variant="caption" color="secondaryText" align="center" style={styles.dayLabel}>
      {joinDetails(entry.type === 'start' && describeChoice(thread), formatDay(entry.createdAt))}
    </ThemedText>
  );
}

/** Fills a new chat until it has a message or a pickup detail. */
function ChatStart({ thread: { isGiver, otherFamily } }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.celebration}>
      <Celebration
        illustration={!isLargeText && 'wrappedGift'}
        title={isGiver ? `It’s going to ${otherFamily.firstName}!` : 'It’s yours!'}
        message={
          isGiver
            ? 'Say hello, then share your pickup spot and a time.'
            : 'Say hello, and suggest a time that suits you.'
        }
      />
    </View>
  );
}

function ChatMessage({ message, thread }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (message.user._id === thread.userId) return <SentBubble message={message} />;

  function openSheet() {
    playSelectionHaptic();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ReceivedBubble
        message={message}
        senderName={thread.otherFamily.firstName}
        onOpenActions={openSheet}
      />
      {isSheetOpen && (
        <MessageActionSheet
          message={message}
          thread={thread}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** One row from `buildChatEntries`. */
export function ChatEntry({ entry, thread, onOpenSheet }) {
  if (entry.type === 'start') return entry.isNewChat ? <ChatStart thread={thread} /> : null;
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
