import { ThemedText } from '../components/common/ThemedText';
import { EmptyState } from '../components/feedback/EmptyState';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { BlockedUserRow } from '../components/safety/BlockedUserRow';
import { useBlocks } from '../hooks/useBlocks';

function renderBlock({ item: block }) {
  return <BlockedUserRow key={block.id} block={block} />;
}

export function BlockedUsersScreen() {
  const query = useBlocks();

  return (
    <ScreenFrame>
      <GradientHeader exitType="back" overline="Safety" title="Blocked families" />
      <PagedList
        query={query}
        rows={query.data}
        renderItem={renderBlock}
        header={
          query.data && (
            <>
              <StatusBanner offlineMessage="You’re offline. Reconnect to unblock a family." />
              {query.data.length > 0 && (
                <ThemedText color="secondaryText">
                  These families can’t see your items or contact you. They haven’t been told.
                </ThemedText>
              )}
            </>
          )
        }
        emptyState={
          <EmptyState
            illustration="shield"
            title="You haven’t blocked anyone"
            message="If someone makes you uncomfortable, block them from the menu on their item, request or chat."
          />
        }
      />
    </ScreenFrame>
  );
}
