import { Button } from '../components/common/Button';
import { ThemedText } from '../components/common/ThemedText';
import { EmptyState } from '../components/feedback/EmptyState';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { SkeletonFamilyCards } from '../components/feedback/SkeletonBlock';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { OpenChatButton } from '../components/items/OpenChatButton';
import { ShareLinkButton } from '../components/items/ShareLinkButton';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { RequesterCard } from '../components/requests/RequesterCard';
import { useDisabledReason } from '../hooks/useAvailability';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useChooseRecipient, useItemRequests } from '../hooks/useRequests';
import { formatCount } from '../utils/labels';

const INTRODUCTIONS = {
  available: 'No rush. Choose whoever feels right, and we’ll let the others know kindly.',
  reserved:
    'If the pickup falls through, cancel it in the chat and the other requests come back here.',
  given: 'This family has it now. Thank you for passing it on.',
};

function formatTitle(item) {
  if (item?.status === 'reserved') return 'Promised to a family';
  if (!item?.pendingRequestCount) return 'Requests';
  return `${formatCount(item.pendingRequestCount, 'family', 'families')} asked`;
}

function NoRequests({ item, onOpenItem }) {
  if (item.status !== 'available') {
    return (
      <EmptyState
        illustration="package"
        title="Requests are closed"
        message="This listing is no longer in Browse."
      >
        <Button label="View listing" onPress={onOpenItem} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="loveLetter"
      title="No requests yet"
      message="We’ll tell you when a family asks. Sharing it with a parents group helps."
    >
      <ShareLinkButton item={item} variant="filled" />
    </EmptyState>
  );
}

export function RequestsScreen({ navigation, route }) {
  const { itemId } = route.params;
  const { query, item, requests } = useItemRequests(itemId);
  const refreshProps = usePullToRefresh(query);
  const disabledReason = useDisabledReason();
  const choice = useChooseRecipient({
    onChosen: ({ threadId }) => navigation.replace('Thread', { threadId }),
  });

  function renderRequest({ item: request }) {
    return (
      <RequesterCard request={request}>
        {request.status === 'chosen' ? (
          <OpenChatButton isCompact threadId={item.threadId} />
        ) : (
          <Button
            isCompact
            label={`Choose ${request.firstName}`}
            disabledReason={disabledReason}
            disabled={Boolean(choice.pendingRequestId)}
            isBusy={choice.pendingRequestId === request.id}
            onPress={() => choice.runMutation(request)}
          />
        )}
      </RequesterCard>
    );
  }

  const header = requests && (
    <>
      <StatusBanner offlineMessage="You’re offline. Reconnect to choose a family." />
      {requests.length > 0 && (
        <ThemedText color="secondaryText">{INTRODUCTIONS[item.status]}</ThemedText>
      )}
    </>
  );

  return (
    <ScreenFrame>
      <GradientHeader exitType="back" overline={item?.title} title={formatTitle(item)} />
      <PagedList
        query={query}
        rows={requests}
        renderItem={renderRequest}
        header={header}
        fallback={<QueryFallback query={query} skeleton={<SkeletonFamilyCards cardCount={3} />} />}
        emptyState={
          <NoRequests item={item} onOpenItem={() => navigation.popTo('ItemDetail', { itemId })} />
        }
        {...refreshProps}
      />
    </ScreenFrame>
  );
}
