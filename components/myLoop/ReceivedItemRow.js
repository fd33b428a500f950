import { useDisabledReason } from '../../hooks/useAvailability';
import { useOpenGive } from '../../hooks/useOpenGive';
import { describeReceivedItem } from '../../utils/myLoopRows';
import { Button } from '../common/Button';
import { LoopRow } from './LoopRow';

function PassOnButton({ item }) {
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  return (
    <Button
      isCompact
      label="Pass it on"
      accessibilityLabel={`Pass it on: ${item.title}`}
      disabledReason={disabledReason}
      onPress={() => openGive({ previousItemId: item.itemId })}
    />
  );
}

export function ReceivedItemRow({ item }) {
  return (
    <LoopRow
      title={item.title}
      photoUrl={item.photoUrls[0]}
      description={describeReceivedItem(item)}
      action={!item.successorItemId && <PassOnButton item={item} />}
    />
  );
}
