import { useOfflineReason } from '../../hooks/useAvailability';
import { useCancelRequest } from '../../hooks/useRequests';
import { describeRequest } from '../../utils/myLoopRows';
import { Button } from '../common/Button';
import { LoopRow } from './LoopRow';

function CancelButton({ request }) {
  const offlineReason = useOfflineReason();
  const cancellation = useCancelRequest();
  return (
    <Button
      isCompact
      variant="surface"
      label="Cancel"
      accessibilityLabel={`Cancel request: ${request.itemTitle}`}
      disabledReason={offlineReason}
      isBusy={cancellation.isPending}
      onPress={() => cancellation.runMutation(request)}
    />
  );
}

export function OwnRequestRow({ item: request }) {
  return (
    <LoopRow
      title={request.itemTitle}
      photoUrl={request.itemPhotoUrl}
      description={describeRequest(request)}
      isUnread={request.hasUnreadUpdate}
      action={request.status === 'pending' && <CancelButton request={request} />}
    />
  );
}
