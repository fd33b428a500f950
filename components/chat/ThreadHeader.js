import { useOfflineReason } from '../../hooks/useAvailability';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { joinDetails } from '../../utils/labels';
import { GradientHeader } from '../layout/GradientHeader';
import { ActionMenu } from '../overlays/ActionMenu';

export function ThreadHeader({ thread, onCancelPickup }) {
  const { id: userId, firstName, neighborhoodName, isDeleted } = thread.otherFamily;
  const offlineReason = useOfflineReason();
  const safetyActions = useSafetyActions({ userId, firstName, threadId: thread.id });
  if (isDeleted) return <GradientHeader exitType="back" title={firstName} />;

  const cancelAction = {
    icon: 'close-circle-outline',
    label: 'Cancel pickup',
    onPress: onCancelPickup,
    disabledReason: offlineReason,
  };
  const canCancel = !thread.closed && !thread.handedOverAt;
  const actions = canCancel ? [cancelAction, ...safetyActions] : safetyActions;

  return (
    <GradientHeader
      exitType="back"
      title={firstName}
      overline={joinDetails(neighborhoodName, thread.distanceLabel)}
      trailing={
        <ActionMenu
          variant="header"
          title={`Chat with ${firstName}`}
          subtitle="To copy or report a message, press and hold it."
          actions={actions}
        />
      }
    />
  );
}
