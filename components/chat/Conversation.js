import { StyleSheet } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAvailability';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { useMessages, useSendMessage } from '../../hooks/useMessages';
import { buildChatEntries } from '../../utils/chatEntries';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RetryBanner } from '../feedback/RetryBanner';
import { StatusBanner } from '../feedback/StatusBanner';
import { ScrollBody } from '../layout/ScrollBody';
import { ChatComposer } from './ChatComposer';
import { ChatEntry, DayLabel } from './ChatEntry';
import { ClosedThreadFooter } from './ClosedThreadFooter';
import { NextStepCard } from './NextStepCard';
import { PickupDetails } from './PickupDetails';
import { ThreadFallback } from './ThreadFallback';

disableMaintenanceNotice();

/** The messages of `thread` and the composer under them. */
export function Conversation({ thread, reservationActions, onOpenSheet }) {
  const messagesQuery = useMessages(thread.id);
  const sendMessage = useSendMessage(thread.id);
  const isOnline = useIsOnline();
  const bottomMargin = useBottomMargin();
  const { data: messages, hasNextPage, fetchNextPage } = messagesQuery;

  const nextStepCard = (
    <NextStepCard
      thread={thread}
      reservationActions={reservationActions}
      onOpenSheet={onOpenSheet}
    />
  );

  if (!messages) {
    const hasFailed = !isOnline || Boolean(messagesQuery.error);
    if (!hasFailed || !thread.hasPickupDetails) return <ThreadFallback query={messagesQuery} />;
    // The chat list has loaded the thread, so its pickup details need no connection.
    return (
      <ScrollBody>
        {isOnline ? (
          <RetryBanner subject="Your messages" query={messagesQuery} />
        ) : (
          <StatusBanner offlineMessage="You’re offline. Messages will load when you reconnect." />
        )}
        <Card>
          <PickupDetails thread={thread} onOpenSheet={onOpenSheet} />
        </Card>
        {nextStepCard}
      </ScrollBody>
    );
  }

  function renderInputToolbar({ onSend }) {
    if (thread.closed) return <ClosedThreadFooter thread={thread} />;
    return (
      <ChatComposer thread={thread} onOpenSheet={onOpenSheet} onSend={(text) => onSend({ text })} />
    );
  }

  return (
    <GiftedChat
      user={{ _id: thread.userId }}
      messages={buildChatEntries(thread, messages, { hasNextPage })}
      onSend={([message]) => sendMessage(message.text)}
      // `App` has the only KeyboardProvider. The keyboard covers the composer's home bar margin.
      disableKeyboardProvider
      keyboardAvoidingViewProps={{
        behavior: 'padding',
        automaticOffset: true,
        keyboardVerticalOffset: SPACING.md - bottomMargin,
      }}
      isAlignedTop
      isDayAnimationEnabled={false}
      listProps={{ contentContainerStyle: styles.entries }}
      loadEarlierMessagesProps={{
        isAvailable: hasNextPage,
        isInfiniteScrollEnabled: true,
        onPress: fetchNextPage,
      }}
      renderLoadEarlier={() => (
        <Button isCompact label="Show earlier messages" variant="plain" onPress={fetchNextPage} />
      )}
      renderDay={({ currentMessage }) => <DayLabel entry={currentMessage} thread={thread} />}
      renderMessage={({ currentMessage }) => (
        <ChatEntry entry={currentMessage} thread={thread} onOpenSheet={onOpenSheet} />
      )}
      renderFooter={() => nextStepCard}
      renderInputToolbar={renderInputToolbar}
    />
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
