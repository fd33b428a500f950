import { useNavigation } from '@react-navigation/native';

import { useItem } from '../../hooks/useItems';
import { Button } from '../common/Button';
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

/** Replaces the composer. */
export function ClosedThreadFooter({ thread }) {
  return (
    <FooterBar>
      <NextStepButton thread={thread} />
    </FooterBar>
  );
}
