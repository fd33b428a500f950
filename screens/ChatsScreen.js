import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { ThreadRow } from '../components/chat/ThreadRow';
import { EmptyState } from '../components/feedback/EmptyState';
import { GuestPrompt } from '../components/feedback/GuestPrompt';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { BrowseNearbyButton } from '../components/items/BrowseNearbyButton';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { useDisabledReason } from '../hooks/useAvailability';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsMember } from '../hooks/useRequireMember';
import { useThreads } from '../hooks/useThreads';

function ThreadList({ navigation }) {
  const threadsQuery = useThreads();
  const now = useCurrentTime();
  const disabledReason = useDisabledReason();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      query={threadsQuery}
      rows={threadsQuery.data}
      header={threadsQuery.data && disabledReason && <StatusBanner />}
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
          <BrowseNearbyButton />
        </EmptyState>
      }
    />
  );
}

export function ChatsScreen({ navigation }) {
  const isMember = useIsMember();

  return (
    <ScreenFrame>
      <GradientHeader overline="Just between two families" title="Chats" />
      {isMember ? (
        <ThreadList navigation={navigation} />
      ) : (
        <ScrollBody>
          <GuestPrompt
            illustration="loveLetter"
            title="Arrange pickups in private"
            message="Once a family is chosen, the two of you agree on a porch and a time here."
          />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
