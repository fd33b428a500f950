import { useNavigation } from '@react-navigation/native';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useRelistItem } from '../../hooks/useItems';
import { describeListing } from '../../utils/myLoopRows';
import { Button } from '../common/Button';
import { LoopRow } from './LoopRow';
import { RenewalPrompt } from './RenewalPrompt';

function ChooseButton({ item }) {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      label="Choose"
      accessibilityLabel={`Choose a family: ${item.title}`}
      onPress={() => navigation.navigate('Requests', { itemId: item.id })}
    />
  );
}

function RelistButton({ item }) {
  const disabledReason = useDisabledReason();
  const relisting = useRelistItem();
  return (
    <Button
      isCompact
      variant="tinted"
      label="List again"
      accessibilityLabel={`List again: ${item.title}`}
      disabledReason={disabledReason}
      isBusy={relisting.isPending}
      onPress={() => relisting.runMutation(item)}
    />
  );
}

function renderAction(item) {
  if (item.isHidden) return null;
  if (item.status === 'withdrawn') return <RelistButton item={item} />;
  return item.pendingRequestCount > 0 ? <ChooseButton item={item} /> : null;
}

export function ListingRow({ item }) {
  return (
    <LoopRow
      title={item.title}
      photoUrl={item.photoUrls[0]}
      blurhash={item.photoBlurhashes[0]}
      description={describeListing(item)}
      action={renderAction(item)}
      footer={item.needsRenewal && <RenewalPrompt item={item} />}
    />
  );
}
