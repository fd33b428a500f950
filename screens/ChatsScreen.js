import { ChatGuestPrompt } from '../components/chat/ChatGuestPrompt';
import { ThreadRow } from '../components/chat/ThreadRow';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { useDisabledReason } from '../hooks/useAvailability';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useProfile } from '../hooks/useProfile';
import { useUserId } from '../hooks/useSession';
import { useThreads } from '../hooks/useThreads';

function ThreadList({ navigation }) {
  const threadsQuery = useThreads();
  const now = useCurrentTime();
  const disabledReason = useDisabledReason();

  return (
    <PagedList
      query={threadsQuery}
      rows={threadsQuery.data}
      header={disabledReason && <StatusBanner />}
      renderItem={({ item: thread }) => (
        <ThreadRow
          thread={thread}
          now={now}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="loveLetter"
          title="No chats yet"
          message="A chat opens when you choose a family, or a family chooses you."
        >
          <Button label="See what’s nearby" onPress={() => navigation.navigate('Browse')} />
        </EmptyState>
      }
    />
  );
}

export function ChatsScreen({ navigation }) {
  const userId = useUserId();
  const { data: profile } = useProfile();

  return (
    <ScreenFrame>
      <GradientHeader overline="Just between two families" title="Chats" />
      {userId && profile !== null ? (
        <ThreadList navigation={navigation} />
      ) : (
        <ScrollBody>
          <ChatGuestPrompt />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
