import { useNavigation } from '@react-navigation/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useItem } from '../../hooks/useItems';
import { useMessageDraft } from '../../hooks/useMessages';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Banner } from '../feedback/Banner';
import { StatusBanner } from '../feedback/StatusBanner';
import { FooterBar } from '../layout/FooterBar';

function OwnListingButton({ itemId }) {
  const navigation = useNavigation();
  const item = useItem({ itemId }).data?.item;
  if (item?.status === 'available' && item.pendingRequestCount > 0) {
    return (
      <Button
        label="Choose another family"
        onPress={() => navigation.replace('Requests', { itemId })}
      />
    );
  }
  return (
    <Button
      label="View your listing"
      onPress={() => navigation.navigate('ItemDetail', { itemId })}
    />
  );
}

function NextStepButton({ thread }) {
  const navigation = useNavigation();
  const openTab = (screen) => navigation.popTo('Tabs', { screen });
  if (thread.handedOverAt)
    return <Button label="Go to My loop" onPress={() => openTab('MyLoop')} />;
  if (thread.isGiver) return <OwnListingButton itemId={thread.itemId} />;
  return <Button label="See what else is nearby" onPress={() => openTab('Browse')} />;
}

/** Replaces the composer. Every cause has the same wording, so that a block is never revealed. */
export function ClosedThreadFooter({ thread }) {
  const draft = useMessageDraft(thread.id);
  const message = thread.handedOverAt
    ? 'The item was handed over, and this chat has ended.'
    : 'The pickup was cancelled, so this chat has ended.';
  useAnnouncement(message);

  return (
    <FooterBar>
      {Boolean(draft.text) && (
        <Banner icon="alert-circle-outline" tone="neutral" message="Not sent">
          <ThemedText selectable variant="caption" numberOfLines={3}>
            {draft.text}
          </ThemedText>
        </Banner>
      )}
      <StatusBanner isCompact />
      <Banner icon="information-circle-outline" tone="accent" message={message} />
      <NextStepButton thread={thread} />
    </FooterBar>
  );
}
